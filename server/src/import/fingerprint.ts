import { hash } from 'node:crypto';

/** Short, since it only has to show whether a text is the one that it was. */
export const fingerprintOf = (text: string): string => hash('sha256', text, 'base64url').slice(0, 8);
