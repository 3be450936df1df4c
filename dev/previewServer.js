const { once } = require('node:events');
const fs = require('node:fs');
const http = require('node:http');
const path = require('node:path');
const Metro = require('metro');

const FONT_DIRECTORY = path.resolve(__dirname, '../assets/fonts');
const FONT_PATHS = [
  ...fs
    .readdirSync(FONT_DIRECTORY)
    .filter(name => name.endsWith('.ttf'))
    .map(name => path.join(FONT_DIRECTORY, name)),
  require.resolve('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf'),
];

function getBundlePath(isMinified) {
  return `/dev/index.bundle?platform=web&dev=${!isMinified}&minify=${isMinified}`;
}

function renderPage(isMinified) {
  const fontFaces = FONT_PATHS.map(fontPath => {
    const family = path.basename(fontPath, '.ttf');
    return `@font-face { font-family: '${family}'; src: url('/fonts/${family}.ttf'); }`;
  });
  return fs
    .readFileSync(path.join(__dirname, 'index.html'), 'utf8')
    .replace('/* FONT_FACES */', fontFaces.join('\n'))
    .replace('BUNDLE_PATH', getBundlePath(isMinified));
}

async function loadPreviewConfig() {
  const config = await Metro.loadConfig({
    config: path.join(__dirname, 'metro.config.js'),
  });
  return { ...config, reporter: { update() {} } };
}

/**
 * Serves the browser preview on the loopback interface, and resolves once its bundle is built.
 *
 * @param port 0 selects a free port.
 * @param isMinified Serves a minified production bundle and does not watch files.
 * @returns {{ url, close }}
 */
async function startPreviewServer({ port = 0, isMinified = false } = {}) {
  const metro = await Metro.createConnectMiddleware(await loadPreviewConfig(), {
    watch: !isMinified,
  });

  const server = http.createServer((request, response) => {
    const fontPath = FONT_PATHS.find(
      candidate => request.url === `/fonts/${path.basename(candidate)}`,
    );
    if (request.url === '/') {
      response
        .writeHead(200, { 'Content-Type': 'text/html' })
        .end(renderPage(isMinified));
    } else if (fontPath) {
      response
        .writeHead(200, { 'Content-Type': 'font/ttf' })
        .end(fs.readFileSync(fontPath));
    } else {
      metro.middleware(request, response, () => response.writeHead(404).end());
    }
  });
  await once(server.listen(port, '127.0.0.1'), 'listening');
  const url = `http://127.0.0.1:${server.address().port}`;

  async function close() {
    server.closeAllConnections();
    server.close();
    await metro.end();
  }

  // fetch would time out on a cold build on a slow machine; http.get has no timeout.
  const [bundleResponse] = await once(
    http.get(url + getBundlePath(isMinified)),
    'response',
  );
  const bundleText = Buffer.concat(await bundleResponse.toArray()).toString();
  if (bundleResponse.statusCode !== 200) {
    await close();
    throw new Error(
      `The preview bundle failed with status ${bundleResponse.statusCode}: ${bundleText}`,
    );
  }
  return { url, close };
}

module.exports = { loadPreviewConfig, startPreviewServer };
