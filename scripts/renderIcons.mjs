// Renders every app icon and launch image into android/ and ios/.
import { chromium } from '@playwright/test';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { getLaunchOptions } from './chromium.mjs';
import { COLOR_MARK, drawIcon, SILHOUETTE_MARK } from './iconArtwork.mjs';

const ANDROID_DIRECTORY = fileURLToPath(new URL('../android/app/src/main', import.meta.url));
const IOS_DIRECTORY = fileURLToPath(new URL('../ios/Demijohn/Images.xcassets', import.meta.url));
const ANDROID_DENSITIES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const LAUNCH_MARK_HEIGHT = 160;

const STORE_ICON = { mark: COLOR_MARK, markScale: 0.76, cornerRadius: 0 };
// An adaptive icon's content must fit a circle of 66 dp in its 108 dp layer.
const ADAPTIVE_MARK_SCALE = 0.52;

/** Resource type, name, side in dp, artwork. */
const ANDROID_RESOURCES = [
  ['mipmap', 'ic_launcher', 48, { ...STORE_ICON, cornerRadius: 20 }],
  ['mipmap', 'ic_launcher_round', 48, { ...STORE_ICON, markScale: 0.72, cornerRadius: 50 }],
  ['mipmap', 'ic_launcher_background', 108, { cornerRadius: 0 }],
  ['mipmap', 'ic_launcher_foreground', 108, { mark: COLOR_MARK, markScale: ADAPTIVE_MARK_SCALE }],
  [
    'mipmap',
    'ic_launcher_monochrome',
    108,
    { mark: SILHOUETTE_MARK, markScale: ADAPTIVE_MARK_SCALE },
  ],
  ['drawable', 'ic_notification', 24, { mark: SILHOUETTE_MARK, markScale: 0.92 }],
  ['drawable', 'launch_mark', 288, { mark: COLOR_MARK, markScale: LAUNCH_MARK_HEIGHT / 288 }],
];

function listAndroidImages() {
  return ANDROID_RESOURCES.flatMap(([type, name, sideDp, artwork]) =>
    Object.entries(ANDROID_DENSITIES).map(([density, scale]) => ({
      path: join(ANDROID_DIRECTORY, 'res', `${type}-${density}`, `${name}.png`),
      sidePx: sideDp * scale,
      artwork,
    })),
  );
}

/** Lists the images that an asset catalog set's Contents.json names. */
function listIosImages(setName, artwork) {
  const { images } = JSON.parse(readFileSync(join(IOS_DIRECTORY, setName, 'Contents.json')));
  return images.map(({ filename, size = LAUNCH_MARK_HEIGHT, scale }) => ({
    path: join(IOS_DIRECTORY, setName, filename),
    sidePx: parseFloat(size) * parseFloat(scale),
    artwork,
  }));
}

const images = [
  ...listAndroidImages(),
  { path: join(ANDROID_DIRECTORY, 'ic_launcher-playstore.png'), sidePx: 512, artwork: STORE_ICON },
  ...listIosImages('AppIcon.appiconset', STORE_ICON),
  ...listIosImages('LaunchMark.imageset', { mark: COLOR_MARK }),
];

const browser = await chromium.launch(getLaunchOptions());
try {
  const page = await browser.newPage();
  for (const { path, sidePx, artwork } of images) {
    await page.setViewportSize({ width: sidePx, height: sidePx });
    await page.setContent(`<style>body{margin:0}svg{display:block}</style>${drawIcon(artwork)}`);
    // App Store Connect rejects an icon that has an alpha channel.
    await page.screenshot({ path, omitBackground: artwork.cornerRadius !== 0 });
  }
} finally {
  await browser.close();
}
console.log(`Rendered ${images.length} images`);
