/** Phones allow 255 bytes, and a character takes at most four. */
const MAX_CHARACTERS = 60;

/** A name such as "Record of Ravi s/o Kumar.pdf", without what a path, an address or another system would misread. */
export function safeFileName(name: string): string {
  const ending = /\.\w+$/.exec(name)?.[0] ?? '';
  const stem = name
    .slice(0, name.length - ending.length)
    .replace(/\s+/g, ' ')
    .replace(/[^\p{L}\p{M}\p{N} '’.,()_-]+/gu, '-');
  return (
    ([...stem]
      .slice(0, MAX_CHARACTERS)
      .join('')
      .replace(/^[. -]+|[. -]+$/g, '') || 'File') + ending
  );
}
