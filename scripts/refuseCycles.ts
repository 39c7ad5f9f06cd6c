// Fails if source files import each other in a circle. ESLint's own rule for this takes a minute.
import { build } from 'esbuild';
import { readdirSync } from 'node:fs';

type Graph = Record<string, { imports: { path: string }[] }>;

const files = ['core/src', 'server/src', 'app/src', 'scripts'].flatMap((folder) =>
  readdirSync(folder, { recursive: true, encoding: 'utf8' })
    .filter((name) => /\.tsx?$/.test(name))
    .map((name) => `${folder}/${name}`),
);

/** Imports of types are left out, since they are gone when the code runs. */
async function importsWith(resolveExtensions: string[]): Promise<Graph> {
  const { metafile } = await build({
    stdin: {
      contents: files.map((file) => `import ${JSON.stringify(`./${file}`)};`).join(''),
      resolveDir: '.',
    },
    resolveExtensions,
    external: ['*.png', '*.json'],
    packages: 'external',
    format: 'esm',
    bundle: true,
    write: false,
    metafile: true,
    logLevel: 'error',
  });
  return metafile.inputs;
}

function cyclesIn(graph: Graph): string[] {
  const [cycles, visited]: [string[], Set<string>] = [[], new Set()];
  function visit(file: string, trail: string[]): void {
    if (trail.includes(file)) cycles.push([...trail.slice(trail.indexOf(file)), file].join(' → '));
    if (visited.has(file)) return;
    visited.add(file);
    for (const { path } of graph[file]?.imports ?? []) visit(path, [...trail, file]);
  }
  for (const file of Object.keys(graph)) visit(file, []);
  return cycles;
}

const onPhones = await importsWith(['.ts', '.tsx']);
const onTheWeb = await importsWith(['.web.ts', '.web.tsx', '.ts', '.tsx']);
for (const cycle of new Set([onPhones, onTheWeb].flatMap(cyclesIn))) {
  console.error(`These files import each other: ${cycle}`);
  process.exitCode = 1;
}
