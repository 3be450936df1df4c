/** Joins `parts` into a name that every file system accepts: "ohmward-bluebird-trips-2027-01-10.csv". */
export function createFileName(parts, extension) {
  const stem = ['ohmward', ...parts]
    .join(' ')
    .normalize('NFD')
    .replace(/[\u0300-\u036F]/g, '')
    .toLowerCase()
    .replace(/[^a-z\d]+/g, '-');
  return `${stem}.${extension}`;
}
