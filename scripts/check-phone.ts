// Checks as much of the phone builds as Node alone can: linking, codegen and release bundles.
import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { mkdir, readdir, readFile, rm, stat } from 'node:fs/promises';
import { dirname, extname, join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

const root = join(dirname(fileURLToPath(import.meta.url)), '..');
const app = join(root, 'app');
const output = join(root, '.cache/phone');
const reactNative = join(root, 'node_modules/react-native');

const PLATFORMS = ['ios', 'android'] as const;
type Platform = (typeof PLATFORMS)[number];

const HERMESC: Partial<Record<NodeJS.Platform, string>> = {
  linux: 'linux64-bin/hermesc',
  darwin: 'osx-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

/** Android reads its assets from its own folders, so those hold copies. */
const SHIPPED_ASSETS = [
  { folder: 'fonts', extension: '.ttf', onAndroid: 'assets/fonts' },
  { folder: 'sounds', extension: '.wav', onAndroid: 'res/raw' },
];

interface Linking {
  project: Record<Platform, unknown>;
  dependencies: Record<string, { platforms: Record<Platform, unknown> }>;
}

async function run(program: string, args: string[]): Promise<string> {
  const options = { cwd: app, maxBuffer: 64 * 2 ** 20 };
  return (await promisify(execFile)(program, args, options)).stdout;
}

function runScript(script: string, args: string[]): Promise<string> {
  return run(process.execPath, [join(reactNative, script), ...args]);
}

async function checkAssets(): Promise<void> {
  const xcodeProject = await readFile(
    join(app, 'ios/GearTracker.xcodeproj/project.pbxproj'),
    'utf8',
  );
  for (const { folder, extension, onAndroid } of SHIPPED_ASSETS) {
    const names = await readdir(join(app, 'assets', folder));
    for (const name of names.filter(file => extname(file) === extension)) {
      const original = await readFile(join(app, 'assets', folder, name));
      const copy = join(app, 'android/app/src/main', onAndroid, name);
      assert(original.equals(await readFile(copy)), `${copy} is out of date`);
      assert(
        xcodeProject.includes(`${name} in Resources`),
        `${name} is not in the Xcode project`,
      );
    }
  }
  console.log('Fonts and sounds are in both native projects.');
}

async function checkLinking(): Promise<void> {
  const linking: Linking = JSON.parse(await runScript('cli.js', ['config']));
  const libraries = Object.entries(linking.dependencies);
  assert(libraries.length > 0, 'Autolinking found no native libraries');
  for (const platform of PLATFORMS) {
    assert(linking.project[platform], `No ${platform} project was found`);
    for (const [name, { platforms }] of libraries) {
      assert(platforms[platform], `${name} does not link on ${platform}`);
    }
  }
  console.log(`${libraries.length} native libraries link on both platforms.`);
}

async function checkCodegen(): Promise<void> {
  const generated = join(output, 'codegen');
  await runScript('scripts/generate-codegen-artifacts.js', [
    ...['--path', app, '--targetPlatform', 'all'],
    ...['--outputPath', generated, '--forceOutputPath'],
  ]);
  const files = await readdir(generated, { recursive: true });
  for (const extension of ['.java', '.mm']) {
    assert(
      files.some(file => extname(file) === extension),
      `Codegen wrote no ${extension} files`,
    );
  }
  console.log('Codegen ran for both platforms.');
}

async function bundle(platform: Platform): Promise<string> {
  const script = join(output, `${platform}.js`);
  // As in a native build, minifying is left to Hermes.
  await runScript('cli.js', [
    ...['bundle', '--platform', platform, '--entry-file', 'index.js'],
    ...['--dev', 'false', '--minify', 'false', '--bundle-output', script],
  ]);
  return script;
}

async function compile(platform: Platform, script: string): Promise<void> {
  const hermesc = HERMESC[process.platform];
  assert(hermesc, `There is no Hermes compiler for ${process.platform}`);
  const bytecode = join(output, `${platform}.hbc`);
  await run(join(root, 'node_modules/hermes-compiler/hermesc', hermesc), [
    ...['-emit-binary', '-O', '-w', '-out', bytecode, script],
  ]);
  const megabytes = ((await stat(bytecode)).size / 1e6).toFixed(1);
  console.log(`The ${platform} release bundle compiles to ${megabytes} MB.`);
}

async function checkBundles(): Promise<void> {
  // Metro uses every core and Hermes one, so a compile overlaps the next bundle.
  const ios = await bundle('ios');
  await Promise.all([
    compile('ios', ios),
    bundle('android').then(script => compile('android', script)),
  ]);
}

async function main(): Promise<void> {
  await rm(output, { recursive: true, force: true });
  await mkdir(output, { recursive: true });
  await checkAssets();
  await Promise.all([checkLinking(), checkCodegen(), checkBundles()]);
}

main().catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});
