import fs from 'node:fs';
import path from 'node:path';

export const PROJECT_ROOT = path.resolve(__dirname, '../..');

export function resolveProjectPath(filePath) {
  return path.resolve(PROJECT_ROOT, filePath);
}

export function readProjectFile(filePath) {
  return fs.readFileSync(resolveProjectPath(filePath), 'utf8');
}

/** Omits comments, so that a commented-out element matches no pattern. */
export function readXmlFile(filePath) {
  return readProjectFile(filePath).replace(/<!--.*?-->/gs, '');
}

/** Returns the first capture group of every match of the global `pattern`. */
export function findCaptures(text, pattern) {
  return [...text.matchAll(pattern)].map(match => match[1]);
}
