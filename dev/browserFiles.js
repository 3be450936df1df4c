/** The browser's stand-in for src/services/device/nativeFiles.js. It picks and downloads real files. */

const DOWNLOAD_URL_LIFETIME_MS = 60_000;

function chooseFile() {
  return new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.addEventListener('change', () => resolve(input.files[0]));
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  });
}

async function pickFile(readFile) {
  const file = await chooseFile();
  return file
    ? readFile({
        name: file.name,
        size: file.size,
        readText: () => file.text(),
      })
    : null;
}

async function saveFile({ name, mimeType, text }) {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_URL_LIFETIME_MS);
  return true;
}

export const browserFiles = { pickFile, saveFile };
