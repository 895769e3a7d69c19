// Checks everything about the phone builds that needs neither Xcode nor the Android SDK.
const assert = require('node:assert/strict');
const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');

const MAX_BYTECODE_BYTES = 8_500_000;
const APP_DIRECTORY = path.join(__dirname, '..');
const OUTPUT_DIRECTORY = path.join(APP_DIRECTORY, '../../.output/native');
const DEV_SOURCE_PATTERN = /(^|\/)apps\/mobile\/(dev|e2e)\//;

function resolvePackageFile(packageName, filePath) {
  return path.join(path.dirname(require.resolve(`${packageName}/package.json`)), filePath);
}

function runCommand(command, args) {
  return execFileSync(command, args, {
    cwd: APP_DIRECTORY,
    env: { ...process.env, CI: '1', EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1' },
    stdio: ['ignore', 'pipe', 'inherit'],
    encoding: 'utf8',
  });
}

function runAutolinking(...args) {
  return runCommand('npx', ['expo-modules-autolinking', ...args]);
}

/** Uses the options of the Gradle and Xcode release builds, which leave minification to Hermes. */
function buildBundle(platform, bundlePath) {
  runCommand('npx', [
    'expo',
    'export:embed',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    `--entry-file=${path.join(APP_DIRECTORY, 'index.js')}`,
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
  ]);
}

function checkSources(bundlePath) {
  const { sources } = JSON.parse(fs.readFileSync(`${bundlePath}.map`, 'utf8'));
  assert(
    sources.some((source) => source.endsWith('apps/mobile/index.js')),
    `${bundlePath}.map does not list apps/mobile/index.js, so its paths cannot be checked.`,
  );
  const devSources = sources.filter((source) => DEV_SOURCE_PATTERN.test(source));
  assert(devSources.length === 0, `${bundlePath} contains development code: ${devSources}`);
  return `${sources.length} modules, none from dev/`;
}

function checkBytecode(bundlePath) {
  const binaryDirectory = process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin';
  const compilerPath = resolvePackageFile('hermes-compiler', `hermesc/${binaryDirectory}/hermesc`);
  const bytecodePath = bundlePath.replace(/\.js$/, '.hbc');
  const flags = ['-O', '-w', '-emit-binary', '-output-source-map'];
  runCommand(compilerPath, [...flags, '-out', bytecodePath, bundlePath]);

  const { size } = fs.statSync(bytecodePath);
  assert(
    size <= MAX_BYTECODE_BYTES,
    `${bytecodePath} has ${size} bytes, above the limit of ${MAX_BYTECODE_BYTES}.`,
  );
  return `${(size / 1e6).toFixed(2)} MB of bytecode`;
}

function checkAutolinking(platform) {
  const options = ['--json', '--platform', platform];
  const { duplicates } = JSON.parse(runAutolinking('verify', ...options));
  assert(
    duplicates.length === 0,
    `Native packages are installed twice: ${duplicates.map(({ name }) => name)}`,
  );
  const { dependencies } = JSON.parse(runAutolinking('react-native-config', ...options));
  const packageCount = Object.keys(dependencies).length;
  assert(packageCount > 0, `Autolinking found no native package for ${platform}.`);
  return `${packageCount} autolinked packages`;
}

function checkCodegen(platform, outputDirectory) {
  const scriptPath = resolvePackageFile('react-native', 'scripts/generate-codegen-artifacts.js');
  runCommand(process.execPath, [scriptPath, '-p', '.', '-t', platform, '-o', outputDirectory]);
  const fileCount = fs
    .readdirSync(outputDirectory, { recursive: true })
    .filter((name) => path.extname(name)).length;
  assert(fileCount > 0, `Codegen wrote no file to ${outputDirectory}.`);
  return `${fileCount} codegen files`;
}

function checkPlatform(platform) {
  const platformDirectory = path.join(OUTPUT_DIRECTORY, platform);
  const bundlePath = path.join(platformDirectory, 'main.js');
  fs.mkdirSync(platformDirectory, { recursive: true });

  console.log(`${platform}: ${checkAutolinking(platform)}`);
  console.log(`${platform}: ${checkCodegen(platform, path.join(platformDirectory, 'codegen'))}`);
  buildBundle(platform, bundlePath);
  console.log(`${platform}: ${checkSources(bundlePath)}`);
  console.log(`${platform}: ${checkBytecode(bundlePath)}`);
}

fs.rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
try {
  checkPlatform('ios');
  checkPlatform('android');
} catch (error) {
  console.error(error.stdout ?? '', error.message);
  process.exitCode = 1;
}
