import { foldText } from '@wellness/core';
import { randomBytes } from 'node:crypto';

/** The suffix keeps the page from being found by guessing a name. */
export function newSlug(displayName: string): string {
  const words = foldText(displayName)
    .slice(0, 40)
    .match(/[a-z\d]+/g) ?? ['practice'];
  return [...words, randomBytes(5).toString('hex')].join('-');
}
