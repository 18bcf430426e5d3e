// Checks that Expo links modules/store-billing on both platforms, and that each class in its
// configuration exists. Otherwise only a native build would reveal the error.
const { execFileSync } = require('node:child_process');
const { existsSync } = require('node:fs');
const path = require('node:path');

const PROJECT_ROOT = path.resolve(__dirname, '..');
const PACKAGE_NAME = 'store-billing';

const LIST_SOURCE_FILES = {
  apple: ({ pods, modules }) =>
    modules.map((entry) => path.join(pods[0].podspecDir, `${entry.class}.swift`)),
  android: ({ projects: [{ sourceDir, modules }] }) =>
    modules.map(({ classifier }) =>
      path.join(sourceDir, 'src/main/java', `${classifier.replaceAll('.', '/')}.kt`),
    ),
};

function resolveLinkedModule(platform) {
  const output = execFileSync(
    'npx',
    ['--no', '--', 'expo-modules-autolinking', 'resolve', '--platform', platform, '--json'],
    { cwd: PROJECT_ROOT, encoding: 'utf8' },
  );
  return JSON.parse(output).modules.find(({ packageName }) => packageName === PACKAGE_NAME);
}

for (const [platform, listSourceFiles] of Object.entries(LIST_SOURCE_FILES)) {
  const linkedModule = resolveLinkedModule(platform);
  const sourceFiles = linkedModule ? listSourceFiles(linkedModule) : [];
  if (sourceFiles.length === 0) throw new Error(`${PACKAGE_NAME} links no class on ${platform}`);
  const missingFile = sourceFiles.find((sourceFile) => !existsSync(sourceFile));
  if (missingFile) throw new Error(`expo-module.config.json names a class without ${missingFile}`);
  console.log(`${PACKAGE_NAME} is linked on ${platform}`);
}
