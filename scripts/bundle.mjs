// Builds what can be built without the phone SDKs: codegen output and Hermes release bytecode.
import { execFileSync } from 'node:child_process';
import { mkdirSync, rmSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

const PLATFORMS = ['ios', 'android'];
const BYTES_PER_MB = 1_000_000;
const TARGET_BYTECODE_MB = 6;
/** The hosts for which the hermes-compiler package has a binary. */
const HERMESC_PATHS = {
  'darwin-arm64': 'osx-bin/hermesc',
  'darwin-x64': 'osx-bin/hermesc',
  'linux-x64': 'linux64-bin/hermesc',
  'win32-x64': 'win64-bin/hermesc.exe',
};

const host = `${process.platform}-${process.arch}`;
const projectDirectory = fileURLToPath(new URL('..', import.meta.url));
const outputDirectory = join(projectDirectory, 'dist');
const packagesDirectory = join(projectDirectory, 'node_modules');

function runCommand(executable, commandArguments) {
  execFileSync(executable, commandArguments, { cwd: projectDirectory, stdio: 'inherit' });
}

function runReactNativeScript(path, scriptArguments) {
  runCommand(process.execPath, [join(packagesDirectory, 'react-native', path), ...scriptArguments]);
}

function generateNativeSpecs(platform) {
  runReactNativeScript('scripts/generate-codegen-artifacts.js', [
    `--path=${projectDirectory}`,
    `--targetPlatform=${platform}`,
    // Without this, React Native's own specs are written into node_modules.
    '--forceOutputPath',
    `--outputPath=${join(outputDirectory, platform, 'codegen')}`,
  ]);
}

/** Uses the options of the Gradle and Xcode release builds, and returns the bundle's path. */
function buildBundle(platform) {
  const platformDirectory = join(outputDirectory, platform);
  const bundlePath = join(platformDirectory, 'index.bundle');
  mkdirSync(platformDirectory, { recursive: true });
  runReactNativeScript('cli.js', [
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--assets-dest=${platformDirectory}`,
  ]);
  return bundlePath;
}

/** Returns the size of the bytecode in MB. */
function compileBytecode(bundlePath) {
  const bytecodePath = `${bundlePath}.hbc`;
  runCommand(join(packagesDirectory, 'hermes-compiler/hermesc', HERMESC_PATHS[host]), [
    '-emit-binary',
    '-O',
    '-w',
    '-output-source-map',
    `-out=${bytecodePath}`,
    bundlePath,
  ]);
  return statSync(bytecodePath).size / BYTES_PER_MB;
}

const bundles = PLATFORMS.map(platform => {
  rmSync(join(outputDirectory, platform), { recursive: true, force: true });
  generateNativeSpecs(platform);
  return { platform, bundlePath: buildBundle(platform) };
});

if (host in HERMESC_PATHS) {
  for (const { platform, bundlePath } of bundles) {
    const sizeMb = compileBytecode(bundlePath);
    console.log(
      `${platform}: ${sizeMb.toFixed(2)} MB of bytecode (target ${TARGET_BYTECODE_MB} MB)`,
    );
  }
} else {
  console.warn(`hermesc has no binary for ${host}: the bundles were built but not compiled`);
}
