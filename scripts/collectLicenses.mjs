// Writes the notices of the bundled fonts and of the libraries that ship in the app.
import { existsSync, mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { format, resolveConfig } from 'prettier';

const FONT_LICENSE_DIRECTORY = 'src/assets/licenses';
const OUTPUT_PATH = 'src/data/licenseNotices.json';

/** Their dependencies are build tools, which do not ship. */
const TOOLCHAIN_PACKAGES = new Set([
  'react-native',
  'react-native-bootsplash',
  '@react-native-vector-icons/common',
]);

function readJson(path) {
  return JSON.parse(readFileSync(path, 'utf8'));
}

function listFonts() {
  return readdirSync(FONT_LICENSE_DIRECTORY).map(fileName => ({
    name: fileName.replace(/-OFL\.txt$/, '').replace(/(?<=[a-z])(?=[A-Z])/g, ' '),
    kind: 'font',
    license: 'OFL-1.1',
    text: readFileSync(`${FONT_LICENSE_DIRECTORY}/${fileName}`, 'utf8'),
  }));
}

/** Walks `dependencies` from the app's manifest, and returns each package's directory by name. */
function findPackageDirectories(parentDirectory = '.', directories = new Map()) {
  for (const name of Object.keys(readJson(`${parentDirectory}/package.json`).dependencies ?? {})) {
    if (directories.has(name) || name.startsWith('@types/')) continue;
    const nestedDirectory = `${parentDirectory}/node_modules/${name}`;
    const directory = existsSync(nestedDirectory) ? nestedDirectory : `node_modules/${name}`;
    directories.set(name, directory);
    if (!TOOLCHAIN_PACKAGES.has(name)) findPackageDirectories(directory, directories);
  }
  return directories;
}

function listLibraries() {
  return [...findPackageDirectories()].map(([name, directory]) => {
    const { license, author } = readJson(`${directory}/package.json`);
    const fileName = readdirSync(directory).find(entry => /^licen[cs]e/i.test(entry));
    const authorName = (author?.name ?? author ?? `the ${name} authors`).replace(/\s*[<(].*/, '');
    const text = fileName
      ? readFileSync(`${directory}/${fileName}`, 'utf8')
      : `Published by ${authorName} under the ${license} licence.`;
    return { name, kind: 'library', license, text };
  });
}

/** Most licences share their paragraphs, so each distinct paragraph is stored once. */
function indexParagraphs(entries) {
  const paragraphs = [];
  const notices = entries.map(({ text, ...entry }) => ({
    ...entry,
    paragraphIndexes: text
      .split(/\n\s*\n/)
      .map(paragraph =>
        paragraph
          .replace(/[-=]{4,}/g, '')
          .replace(/\s+/g, ' ')
          .trim(),
      )
      .filter(Boolean)
      .map(paragraph => {
        if (!paragraphs.includes(paragraph)) paragraphs.push(paragraph);
        return paragraphs.indexOf(paragraph);
      }),
  }));
  return { notices, paragraphs };
}

const entries = [...listFonts(), ...listLibraries()].sort((first, second) =>
  first.name.localeCompare(second.name, 'en'),
);
const options = { ...(await resolveConfig(OUTPUT_PATH)), filepath: OUTPUT_PATH };
mkdirSync('src/data', { recursive: true });
writeFileSync(OUTPUT_PATH, await format(JSON.stringify(indexParagraphs(entries)), options));
