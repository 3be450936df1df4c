const { startPreviewServer } = require('./previewServer');

const DEFAULT_PORT = 8090;

console.log(
  'Building the browser preview. The first build takes about a minute.',
);
startPreviewServer({ port: Number(process.env.PORT ?? DEFAULT_PORT) }).then(
  ({ url }) => {
    console.log(`Ohmward preview: ${url}`);
  },
);
