import { join } from 'node:path';
import { serve } from './serve';
import { readSettings } from './settings';

try {
  await serve(readSettings(process.env), join(import.meta.dirname, 'web'));
} catch (error) {
  console.error(`The server could not start.\n${(error as Error).message}`);
  process.exit(1);
}
