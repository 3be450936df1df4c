// Renders assets/brand/mark.svg to the launcher icons, the launch screen images and the in-app mark.
const fs = require('node:fs');
const path = require('node:path');
const zlib = require('node:zlib');
const { Resvg } = require('@resvg/resvg-js');

const PROJECT_ROOT = path.resolve(__dirname, '..');
const ANDROID_RESOURCES = 'android/app/src/main/res';
const IOS_ASSET_CATALOG = 'ios/Ohmward/Images.xcassets';
const ANDROID_DENSITY_SCALES = {
  mdpi: 1,
  hdpi: 1.5,
  xhdpi: 2,
  xxhdpi: 3,
  xxxhdpi: 4,
};
const IOS_SCALES = [2, 3];
const NAVY = '#002682';
const LAUNCH_MARK_SIZE = 112;
const PNG_SIGNATURE = Buffer.from('89504e470d0a1a0a', 'hex');
const PNG_COLOR_TYPE_RGB = 2;

const markSvg = fs.readFileSync(
  path.join(PROJECT_ROOT, 'assets/brand/mark.svg'),
  'utf8',
);

/** Renders the mark centered on a square canvas. Sizes are in points; `scale` is pixels per point. */
function renderMark({
  canvasSize,
  markSize = canvasSize,
  background = 'none',
  cornerRadius = 0,
  scale = 1,
}) {
  const offset = (canvasSize - markSize) / 2;
  const svg = `
    <svg xmlns="http://www.w3.org/2000/svg" width="${canvasSize}" height="${canvasSize}">
      <rect width="100%" height="100%" rx="${cornerRadius}" fill="${background}"/>
      <svg x="${offset}" y="${offset}" width="${markSize}" height="${markSize}">${markSvg}</svg>
    </svg>`;
  return new Resvg(svg, {
    fitTo: { mode: 'zoom', value: scale },
    font: { loadSystemFonts: false },
  }).render();
}

function encodePngChunk(type, data) {
  const body = Buffer.concat([Buffer.from(type), data]);
  const chunk = Buffer.alloc(body.length + 8);
  chunk.writeUInt32BE(data.length);
  body.copy(chunk, 4);
  chunk.writeUInt32BE(zlib.crc32(body), body.length + 4);
  return chunk;
}

/** The App Store rejects an icon with an alpha channel, and resvg encodes only RGBA. */
function encodeRgbPng({ width, height, pixels }) {
  const header = Buffer.alloc(13);
  header.writeUInt32BE(width, 0);
  header.writeUInt32BE(height, 4);
  header.writeUInt8(8, 8); // Bits per channel.
  header.writeUInt8(PNG_COLOR_TYPE_RGB, 9);

  const rgbBytes = pixels.filter((_, index) => index % 4 !== 3);
  const rowLength = width * 3;
  const filterTypeNone = Buffer.of(0);
  const scanlines = [];
  for (let start = 0; start < rgbBytes.length; start += rowLength) {
    scanlines.push(filterTypeNone, rgbBytes.subarray(start, start + rowLength));
  }

  return Buffer.concat([
    PNG_SIGNATURE,
    encodePngChunk('IHDR', header),
    encodePngChunk('IDAT', zlib.deflateSync(Buffer.concat(scanlines))),
    encodePngChunk('IEND', Buffer.alloc(0)),
  ]);
}

function writeImage(relativePath, png) {
  const outputPath = path.join(PROJECT_ROOT, relativePath);
  fs.mkdirSync(path.dirname(outputPath), { recursive: true });
  fs.writeFileSync(outputPath, png);
  console.log(relativePath);
}

function writeAndroidImages() {
  for (const [density, scale] of Object.entries(ANDROID_DENSITY_SCALES)) {
    // Android 7 has no adaptive icons.
    writeImage(
      `${ANDROID_RESOURCES}/mipmap-${density}/ic_launcher.png`,
      renderMark({
        canvasSize: 48,
        markSize: 30,
        background: NAVY,
        cornerRadius: 10,
        scale,
      }).asPng(),
    );
    // Launcher masks preserve only the central 66 dp circle of the 108 dp layer.
    writeImage(
      `${ANDROID_RESOURCES}/mipmap-${density}/ic_launcher_foreground.png`,
      renderMark({ canvasSize: 108, markSize: 42, scale }).asPng(),
    );
    // Android 12 and later clip the 288 dp splash icon to a 192 dp circle.
    writeImage(
      `${ANDROID_RESOURCES}/drawable-${density}/launch_mark.png`,
      renderMark({
        canvasSize: 288,
        markSize: LAUNCH_MARK_SIZE,
        scale,
      }).asPng(),
    );
  }
}

function writeIosImages() {
  writeImage(
    `${IOS_ASSET_CATALOG}/AppIcon.appiconset/AppIcon.png`,
    encodeRgbPng(
      renderMark({ canvasSize: 1024, markSize: 640, background: NAVY }),
    ),
  );
  for (const scale of IOS_SCALES) {
    writeImage(
      `${IOS_ASSET_CATALOG}/LaunchMark.imageset/LaunchMark@${scale}x.png`,
      renderMark({ canvasSize: LAUNCH_MARK_SIZE, scale }).asPng(),
    );
  }
}

writeAndroidImages();
writeIosImages();
writeImage(
  'assets/images/brand/mark.png',
  renderMark({ canvasSize: 288 }).asPng(),
);
