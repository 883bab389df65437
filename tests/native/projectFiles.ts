import { readFileSync } from 'node:fs';

export function readText(path: string): string {
  return readFileSync(path, 'utf8');
}

/** Returns the first capture group of each match. */
export function findCaptures(text: string, pattern: RegExp): string[] {
  return [...text.matchAll(pattern)].map(([, capture = '']) => capture);
}
