import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { version } from '../package.json';
import { PRO_PRODUCT_ID } from '../src/device/native/billing';

jest.mock('../src/device/native/specs/NativeBilling', () => ({}));

const ICON_SET = 'ios/Demijohn/Images.xcassets/AppIcon.appiconset';
const PNG_WIDTH_OFFSET = 16;
const PNG_COLOR_TYPE_OFFSET = 25;
const PNG_COLOR_TYPE_RGB = 2;

const resolvePath = (...parts) => join(__dirname, '..', ...parts);
const readText = path => readFileSync(resolvePath(path), 'utf8');
const findAll = (text, pattern) => [...text.matchAll(pattern)].map(([, value]) => value).sort();

const xcodeProject = readText('ios/Demijohn.xcodeproj/project.pbxproj');
const fontNames = readdirSync(resolvePath('src/assets/fonts')).sort();

/** Lists the files in the Xcode target's Sources or Resources build phase. */
function listBuildPhaseFiles(phase) {
  return findAll(xcodeProject, new RegExp(`/\\* (\\S+) in ${phase} \\*/,`, 'g'));
}

test('Info.plist lists every font and the icon font', () => {
  const listedNames = findAll(readText('ios/Demijohn/Info.plist'), /<string>(\S+\.ttf)</g);

  expect(listedNames).toEqual([...fontNames, 'Ionicons.ttf'].sort());
});

test('the Xcode target copies every font', () => {
  expect(listBuildPhaseFiles('Resources').filter(name => name.endsWith('.ttf'))).toEqual(fontNames);
});

test('the Xcode target compiles every source file', () => {
  const sourceNames = ['ios/Demijohn', 'ios/Demijohn/Billing']
    .flatMap(directory => readdirSync(resolvePath(directory)))
    .filter(name => /\.(swift|mm)$/.test(name));

  expect(listBuildPhaseFiles('Sources')).toEqual(sourceNames.sort());
});

test('the Xcode configurations have the version of package.json', () => {
  expect(findAll(xcodeProject, /MARKETING_VERSION = (.+);/g)).toEqual([version, version]);
});

test('the StoreKit configuration sells the Pro product as a non-consumable', () => {
  expect(JSON.parse(readText('ios/Demijohn/Demijohn.storekit')).products).toMatchObject([
    { productID: PRO_PRODUCT_ID, type: 'NonConsumable' },
  ]);
});

test.each(JSON.parse(readText(`${ICON_SET}/Contents.json`)).images)(
  'the iOS icon $filename has its declared size and no alpha channel',
  ({ filename, size, scale }) => {
    const png = readFileSync(resolvePath(ICON_SET, filename));

    expect(png.readUInt32BE(PNG_WIDTH_OFFSET)).toBe(parseFloat(size) * parseFloat(scale));
    expect(png[PNG_COLOR_TYPE_OFFSET]).toBe(PNG_COLOR_TYPE_RGB);
  },
);

test('Android has the small icon that reminders name', () => {
  const [name] = findAll(readText('src/device/native/reminderScheduler.ts'), /smallIcon: '(\w+)'/g);

  expect(existsSync(resolvePath(`android/app/src/main/res/drawable-xhdpi/${name}.png`))).toBe(true);
});

test('the Android manifest requests only the notification permission', () => {
  const manifest = readText('android/app/src/main/AndroidManifest.xml');

  expect(findAll(manifest, /<uses-permission android:name="([\w.]+)" \/>/g)).toEqual([
    'android.permission.POST_NOTIFICATIONS',
  ]);
});
