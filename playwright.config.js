const { defineConfig } = require('@playwright/test');
const which = require('which');

function findChromium() {
  const executablePath = [
    process.env.CHROMIUM_PATH,
    'chromium',
    'chromium-browser',
    'google-chrome',
  ]
    .filter(Boolean)
    .map((name) => which.sync(name, { nothrow: true }))
    .find(Boolean);
  if (!executablePath) throw new Error('Chromium is not on PATH. Install it or set CHROMIUM_PATH.');
  return executablePath;
}

// The fake notification server imports two app modules, which no package.json marks as ES modules.
process.env.NODE_OPTIONS = `${process.env.NODE_OPTIONS ?? ''} --disable-warning=MODULE_TYPELESS_PACKAGE_JSON`;

module.exports = defineConfig({
  globalSetup: './tests/support/browser/serveApp.js',
  // These are ES modules that Node loads itself; Playwright would convert them to CommonJS.
  build: {
    external: ['core', 'dev', 'frontend', 'server'].map((name) => `${__dirname}/${name}/**`),
  },
  outputDir: `build/test-results/${process.env.TEST_RUN_NAME ?? 'latest'}`,
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    viewport: { width: 390, height: 844 },
    colorScheme: 'dark',
    locale: 'en-US',
    timezoneId: 'UTC',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium(), args: ['--disable-background-networking'] },
  },
  projects: [
    { name: 'e2e', testDir: 'tests/e2e', testMatch: '*.e2e.js' },
    {
      name: 'screenshots',
      testDir: 'tests/screenshots',
      testMatch: '*.screenshots.js',
      timeout: 240_000,
      use: { deviceScaleFactor: 2 },
    },
    {
      name: 'benchmark',
      testDir: 'tests/benchmarks',
      testMatch: '*.benchmark.js',
      timeout: 600_000,
      // Without animations, the counts do not depend on the frame rate.
      use: { contextOptions: { reducedMotion: 'reduce' } },
    },
  ],
});
