import fs from 'node:fs';
import path from 'node:path';

export function readFixture(relativePath) {
  return fs.readFileSync(
    path.join(__dirname, '../fixtures', relativePath),
    'utf8',
  );
}
