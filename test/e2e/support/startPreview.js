const { startPreviewServer } = require('../../../dev/previewServer');

/** PREVIEW_URL selects a preview that is already running. */
module.exports = async () => {
  if (!process.env.PREVIEW_URL) {
    global.previewServer = await startPreviewServer({ isMinified: true });
    process.env.PREVIEW_URL = global.previewServer.url;
  }
};
