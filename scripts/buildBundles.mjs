// Builds both release bundles, compiles them to Hermes bytecode, and checks their contents and size.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import { relative } from 'node:path';

const OUTPUT_DIRECTORY = 'build/bundles';
const MAX_BYTECODE_BYTES = 5_500_000;
const HERMESC_DIRECTORY = { linux: 'linux64-bin', darwin: 'osx-bin', win32: 'win64-bin' }[
  process.platform
];

function buildBundle(platform, entryFile, name) {
  const bundlePath = `${OUTPUT_DIRECTORY}/${name}.js`;
  const options = [
    '--platform',
    platform,
    '--dev',
    'false',
    '--minify',
    'false',
    '--entry-file',
    entryFile,
  ];
  const outputOptions = ['--bundle-output', bundlePath, '--sourcemap-output', `${bundlePath}.map`];
  execFileSync(process.execPath, [
    'node_modules/react-native/cli.js',
    'bundle',
    ...options,
    ...outputOptions,
  ]);
  return bundlePath;
}

function assertNoDevelopmentCode(bundlePath) {
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  const forbiddenPaths = sources
    .map((source) => relative('.', source))
    .filter((path) => /^(dev|test)[\\/]/.test(path));
  if (forbiddenPaths.length > 0)
    throw new Error(`${bundlePath} contains ${forbiddenPaths.join(', ')}.`);
}

/** With a source map, as in a release build, the bytecode contains no debug information. */
function compileBytecode(bundlePath) {
  const bytecodePath = bundlePath.replace(/js$/, 'hbc');
  const options = [
    '-O',
    '-w',
    '-emit-binary',
    '-output-source-map',
    '-out',
    bytecodePath,
    bundlePath,
  ];
  execFileSync(`node_modules/hermes-compiler/hermesc/${HERMESC_DIRECTORY}/hermesc`, options);
  return statSync(bytecodePath).size;
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
for (const platform of ['ios', 'android']) {
  const bundlePath = buildBundle(platform, 'index.js', platform);
  assertNoDevelopmentCode(bundlePath);
  const byteCount = compileBytecode(bundlePath);
  console.log(`${platform}: ${(byteCount / 1e6).toFixed(2)} MB of Hermes bytecode`);
  if (byteCount > MAX_BYTECODE_BYTES) {
    throw new Error(
      `The ${platform} bytecode has ${byteCount} bytes; MAX_BYTECODE_BYTES is ${MAX_BYTECODE_BYTES}.`,
    );
  }
}
console.log(`dev entry point: ${buildBundle('android', 'dev/index.native.js', 'dev')}`);
