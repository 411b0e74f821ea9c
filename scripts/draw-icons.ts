// Draws both platforms' app icons and launch logos from assets/icon.svg.
import { mkdirSync, readFileSync } from 'node:fs';
import { dirname } from 'node:path';
import sharp, { type Sharp } from 'sharp';

const IOS = 'ios/Benchstep/Images.xcassets';
const ANDROID = 'android/app/src/main/res';
const DENSITIES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };

const icon = readFileSync('assets/icon.svg', 'utf8');
const draw = (svg: string, side: number) =>
  sharp(Buffer.from(svg)).resize(side);

// iOS rounds the corners itself, and the App Store refuses an alpha channel.
const square = () => draw(icon.replace(/ rx="\d+"/, ''), 1024).removeAlpha();

// Android shows the middle 72 dp of 108, over a background of its own shape.
function foreground(scale: number) {
  const margin = 18 * scale;
  return draw(icon.replace(/<rect[^>]*>/, ''), 72 * scale).extend({
    top: margin,
    right: margin,
    bottom: margin,
    left: margin,
    background: 'transparent',
  });
}

async function save(path: string, picture: Sharp) {
  mkdirSync(dirname(path), { recursive: true });
  await picture.png({ compressionLevel: 9 }).toFile(path);
}

async function main() {
  await save(`${IOS}/AppIcon.appiconset/icon.png`, square());
  await save(`${IOS}/LaunchLogo.imageset/logo.png`, draw(icon, 288));
  await save(`${ANDROID}/drawable-xxhdpi/launch_logo.png`, draw(icon, 288));
  for (const [density, scale] of Object.entries(DENSITIES)) {
    const folder = `${ANDROID}/mipmap-${density}`;
    await save(`${folder}/ic_launcher.png`, draw(icon, 48 * scale));
    await save(`${folder}/ic_launcher_foreground.png`, foreground(scale));
  }
}

void main();
