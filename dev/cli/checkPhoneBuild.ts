// The checks of the phone build that need no iOS or Android SDK. They compile no native code.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdir, readFile } from 'node:fs/promises';
import { relative } from 'node:path';
import { removePath } from '../node/fileSystem';
import { PROJECT_DIRECTORY } from '../node/paths';
import { listFiles } from '../testing/inspection';

const HERMES_BINARY_DIRECTORY =
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin';
const HERMESC_PATH = `node_modules/hermes-compiler/hermesc/${HERMES_BINARY_DIRECTORY}/hermesc`;
const CODEGEN_PATH =
  'node_modules/react-native/scripts/generate-codegen-artifacts.js';

const DEVELOPMENT_SOURCES =
  /^(dev|e2e|node_modules\/(@ffmpeg|@litertjs|react-native-web|sql\.js))\/|\.test\.tsx?$/;

const BUNDLED_MODEL_PATHS = {
  ios: ['assets/models/base.tflite', 'assets/models/harmony.tflite'],
  android: ['raw/models_base.tflite', 'raw/models_harmony.tflite'],
};

type Platform = keyof typeof BUNDLED_MODEL_PATHS;

function runCommand(command: string): void {
  const [executable, ...commandArguments] = command.split(/\s+/);
  execFileSync(executable, commandArguments, { stdio: 'inherit' });
}

async function checkReleaseBundle(platform: Platform, outputDirectory: string) {
  const bundlePath = `${outputDirectory}/index.bundle`;
  const assetDirectory = `${outputDirectory}/resources`;
  runCommand(
    `npx react-native bundle --platform ${platform} --dev false --minify false
     --entry-file index.js --bundle-output ${bundlePath}
     --sourcemap-output ${bundlePath}.map --assets-dest ${assetDirectory}`,
  );
  runCommand(
    `${HERMESC_PATH} -O -w -emit-binary -out ${bundlePath}.hbc ${bundlePath}`,
  );

  const sourceMap: { sources: string[] } = JSON.parse(
    await readFile(`${bundlePath}.map`, 'utf8'),
  );
  const sourcePaths = sourceMap.sources.map(path =>
    relative(PROJECT_DIRECTORY, path),
  );
  assert.ok(
    sourcePaths.includes('src/App.tsx'),
    `${bundlePath} lacks src/App.tsx`,
  );
  assert.deepEqual(
    sourcePaths.filter(path => DEVELOPMENT_SOURCES.test(path)),
    [],
  );
  assert.deepEqual(
    (await listFiles(assetDirectory)).filter(path => path.endsWith('.tflite')),
    BUNDLED_MODEL_PATHS[platform],
  );
}

async function checkCodegen(platform: Platform, outputDirectory: string) {
  runCommand(`node ${CODEGEN_PATH} -p . -t ${platform} -o ${outputDirectory}`);
  assert.ok(
    (await listFiles(outputDirectory)).some(path =>
      path.includes('M4aEncoderSpec'),
    ),
    `${outputDirectory} has no file for the local module M4aEncoderSpec`,
  );
}

async function checkPhoneBuild() {
  for (const platform of ['ios', 'android'] as const) {
    const outputDirectory = `build/${platform}`;
    await removePath(outputDirectory);
    await mkdir(outputDirectory, { recursive: true });
    await checkReleaseBundle(platform, outputDirectory);
    await checkCodegen(platform, `${outputDirectory}/codegen`);
    console.log(`${platform}: the release bundle and codegen checks passed`);
  }
}

checkPhoneBuild();
