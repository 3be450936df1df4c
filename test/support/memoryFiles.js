/** An in-memory stand-in for the file service. Its dialogs are cancelled unless a test prepares them. */
export function createMemoryFiles() {
  const savedFiles = [];
  let fileToPick = null;
  let saveOutcome = 'saved';

  return {
    /** Each saved file, as `{ name, mimeType, text }`. */
    savedFiles,

    /** Makes the next dialog pick this file. `fields` replaces its name, size or readText. */
    offerFile(text, fields) {
      fileToPick = {
        name: 'picked.csv',
        size: Buffer.byteLength(text),
        readText: async () => text,
        ...fields,
      };
    },
    /** `outcome` is 'saved', 'cancelled' or 'failed'. */
    setSaveOutcome(outcome) {
      saveOutcome = outcome;
    },

    async pickFile(readFile) {
      const file = fileToPick;
      fileToPick = null;
      return file && readFile(file);
    },
    async saveFile(file) {
      if (saveOutcome === 'failed') {
        throw new Error('Injected save failure');
      }
      if (saveOutcome === 'saved') {
        savedFiles.push(file);
      }
      return saveOutcome === 'saved';
    },
  };
}
