import { mkdir } from 'node:fs/promises';
import { dirname } from 'node:path';
import sharp, { type Sharp } from 'sharp';

const MARK = 'src/assets/icon.svg';
const ANDROID = 'android/app/src/main/res';
const IOS = 'ios/Kokomaru/Images.xcassets';

const ANDROID_DENSITIES = {
  mdpi: 1,
  hdpi: 1.5,
  xhdpi: 2,
  xxhdpi: 3,
  xxxhdpi: 4,
};

/** Sizes are fractions of the picture's side. */
interface Shape {
  tile: number;
  corner: number;
  mark: number;
}

const TILE: Shape = { tile: 1, corner: 0.28, mark: 1 };
/** iOS rounds the corners itself. */
const SQUARE: Shape = { tile: 1, corner: 0, mark: 0.92 };
/** Any launcher mask keeps the middle 66 of 108 dp, so the mark stays in it. */
const ADAPTIVE_LAYER: Shape = { tile: 0, corner: 0, mark: 0.56 };
/** Android's splash screen shows a circle of 192 out of 288 dp. */
const SPLASH: Shape = { tile: 0.42, corner: 0.42 * TILE.corner, mark: 0.42 };

async function draw(side: number, shape: Shape) {
  const inset = (1 - shape.tile) / 2;
  const tile = `<svg xmlns="http://www.w3.org/2000/svg" width="${side}" height="${side}" viewBox="0 0 1 1">
    <rect x="${inset}" y="${inset}" width="${shape.tile}" height="${shape.tile}" rx="${shape.corner}" fill="white"/>
  </svg>`;
  const mark = await sharp(MARK)
    .resize(Math.round(side * shape.mark))
    .toBuffer();
  return sharp(Buffer.from(tile)).composite([{ input: mark }]);
}

async function save(file: string, picture: Sharp) {
  await mkdir(dirname(file), { recursive: true });
  await picture.png({ compressionLevel: 9 }).toFile(file);
  console.log(file);
}

async function makeIcons() {
  await save('src/assets/logo.png', await draw(192, TILE));

  // The App Store refuses an icon with an alpha channel.
  const storeIcon = (await draw(1024, SQUARE)).removeAlpha();
  await save(`${IOS}/AppIcon.appiconset/icon.png`, storeIcon);
  for (const scale of [2, 3]) {
    const file = `${IOS}/LaunchLogo.imageset/logo@${scale}x.png`;
    await save(file, await draw(120 * scale, TILE));
  }

  for (const [density, scale] of Object.entries(ANDROID_DENSITIES)) {
    for (const [file, dp, shape] of [
      [`mipmap-${density}/ic_launcher.png`, 48, TILE],
      [`mipmap-${density}/ic_launcher_foreground.png`, 108, ADAPTIVE_LAYER],
      [`drawable-${density}/splash_logo.png`, 288, SPLASH],
    ] as const) {
      await save(`${ANDROID}/${file}`, await draw(dp * scale, shape));
    }
  }
}

makeIcons();
