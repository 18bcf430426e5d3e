// Exports the production bundles for iOS and Android, and fails if one contains development code
// or exceeds the size limit, or if a release can be bundled without a valid server address.
const { readFileSync, statSync } = require('node:fs');
const path = require('node:path');
const { assertExpoFailure, runExpo } = require('./runExpo');

const PROJECT_DIRECTORY = path.resolve(__dirname, '..');
const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'build', 'production');
const MAX_BUNDLE_BYTES = 5_000_000;
const FORBIDDEN_SOURCE_PATTERN = /^\/?(dev|tests|server|node_modules\/react-native-web)\//;
const EXPECTED_SOURCE_PATTERN = /^\/?frontend\/App\.js$/;
const SERVER_URL = 'https://alerts.example';

const readJson = (filePath) => JSON.parse(readFileSync(filePath, 'utf8'));

function checkServerUrlRequirement() {
  const exportArguments = ['export', '--output-dir', OUTPUT_DIRECTORY];
  // The command that the Xcode and Gradle bundle steps run.
  const embedArguments = [
    ...['export:embed', '--platform', 'ios', '--dev', 'false', '--entry-file', 'index.js'],
    ...['--bundle-output', path.join(OUTPUT_DIRECTORY, 'main.jsbundle')],
  ];
  for (const expoArguments of [exportArguments, embedArguments]) {
    // An empty variable, unlike an unset one, overrides the developer's `.env`.
    for (const serverUrl of ['', 'http://alerts.example']) {
      assertExpoFailure(expoArguments, {
        projectDirectory: PROJECT_DIRECTORY,
        settings: { EXPO_PUBLIC_SERVER_URL: serverUrl },
        expectedPattern: /EXPO_PUBLIC_SERVER_URL must be/,
      });
    }
  }
}

function exportBundles() {
  const platformArguments = ['--platform', 'ios', '--platform', 'android'];
  const outputArguments = ['--source-maps', '--output-dir', OUTPUT_DIRECTORY];
  runExpo(['export', ...platformArguments, ...outputArguments], {
    projectDirectory: PROJECT_DIRECTORY,
    settings: { EXPO_PUBLIC_SERVER_URL: SERVER_URL },
  });
}

function findViolations(bundlePath) {
  const { sources } = readJson(`${bundlePath}.map`);
  const byteCount = statSync(bundlePath).size;
  console.log(`${path.basename(bundlePath)}: ${byteCount} bytes, ${sources.length} modules`);
  const violations = sources
    .filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source))
    .map((source) => `contains ${source}`);
  // Without this, a change in the format of source paths would disable the check above.
  if (!sources.some((source) => EXPECTED_SOURCE_PATTERN.test(source))) {
    violations.push(`has no source that matches ${EXPECTED_SOURCE_PATTERN}`);
  }
  if (!readFileSync(bundlePath).includes(SERVER_URL)) {
    violations.push(`does not contain EXPO_PUBLIC_SERVER_URL=${SERVER_URL}`);
  }
  if (byteCount > MAX_BUNDLE_BYTES) {
    violations.push(`has ${byteCount} bytes, limit is ${MAX_BUNDLE_BYTES}`);
  }
  return violations;
}

checkServerUrlRequirement();
exportBundles();
const { fileMetadata } = readJson(path.join(OUTPUT_DIRECTORY, 'metadata.json'));
for (const platform of ['ios', 'android']) {
  for (const violation of findViolations(
    path.join(OUTPUT_DIRECTORY, fileMetadata[platform].bundle),
  )) {
    console.error(`The ${platform} bundle ${violation}`);
    process.exitCode = 1;
  }
}
