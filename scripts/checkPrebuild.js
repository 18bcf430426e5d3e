// Generates both native projects and checks what the config plugins put in them. It runs in a
// temporary copy, because prebuild deletes ios/ and android/. It needs no platform SDK.
const assert = require('node:assert/strict');
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');
const { expo: appConfig } = require('../app.json');
const { assertExpoFailure, runExpo } = require('./runExpo');

const PROJECT_ROOT = path.resolve(__dirname, '..');
const PREBUILD_INPUTS = [
  'app.json',
  'app.config.js',
  'package.json',
  'frontend/assets',
  'modules',
  'plugins',
  'targets',
];
const PREBUILD_ARGUMENTS = ['prebuild', '--no-install'];
const APP_GROUP_PATTERN =
  /application-groups<\/key>\s*<array>\s*<string>group\.com\.rackyield\.app</;
const ANDROID_SOURCES = 'android/app/src/main';
const WIDGET_LIBRARY_SOURCES =
  'node_modules/react-native-android-widget/android/src/main/java/com/reactnativeandroidwidget';

function copyProject(outputDirectory) {
  for (const input of PREBUILD_INPUTS) {
    fs.cpSync(path.join(PROJECT_ROOT, input), path.join(outputDirectory, input), {
      recursive: true,
    });
  }
  fs.symlinkSync(
    path.join(PROJECT_ROOT, 'node_modules'),
    path.join(outputDirectory, 'node_modules'),
  );
}

function checkGoogleServicesRequirement(projectDirectory) {
  for (const filePath of [undefined, '']) {
    assertExpoFailure([...PREBUILD_ARGUMENTS, '--platform', 'android'], {
      projectDirectory,
      settings: { GOOGLE_SERVICES_FILE: filePath },
      expectedPattern: /GOOGLE_SERVICES_FILE must be/,
    });
  }
}

function runPrebuild(projectDirectory) {
  const settings = { APPLE_TEAM_ID: 'TEAM000000' };
  // Without GOOGLE_SERVICES_FILE, which an iOS build must not need.
  runExpo([...PREBUILD_ARGUMENTS, '--platform', 'ios'], { projectDirectory, settings });
  fs.writeFileSync(path.join(projectDirectory, 'firebase.json'), '{ "project_info": {} }');
  fs.writeFileSync(path.join(projectDirectory, '.env'), 'GOOGLE_SERVICES_FILE=./firebase.json');
  runExpo([...PREBUILD_ARGUMENTS, '--platform', 'android'], { projectDirectory, settings });
}

/** Returns, by file path, the patterns that the file must match. An empty list requires the file. */
function listIosExpectations() {
  return {
    'ios/Rackyield.xcodeproj/project.pbxproj': [
      /productType = "com\.apple\.product-type\.app-extension"/,
      /RackyieldWidgets\.appex in Embed Foundation Extensions/,
      /PRODUCT_BUNDLE_IDENTIFIER = com\.rackyield\.app\.widgets;/,
      /isa = PBXFileSystemSynchronizedRootGroup;\s*path = widgets;/,
      /CODE_SIGN_ENTITLEMENTS = "?\.targets\/RackyieldWidgets\/generated\.entitlements/,
    ],
    'targets/widgets/Info.plist': [/com\.apple\.widgetkit-extension/],
    'ios/.targets/RackyieldWidgets/generated.entitlements': [APP_GROUP_PATTERN],
    'ios/Rackyield/Rackyield.entitlements': [
      APP_GROUP_PATTERN,
      /<key>aps-environment</,
      /usernotifications\.time-sensitive</,
    ],
    'ios/Rackyield/PrivacyInfo.xcprivacy': [/1C8F\.1/, /NSPrivacyCollectedDataTypeUserID/],
    'ios/Rackyield/AppDelegate.swift': [/ExpoAppDelegate, ExpoReactNativeFactoryProvider/],
    'ios/Rackyield/Info.plist': [
      // An app built with the iOS 27 SDK terminates at launch without a scene delegate.
      /UISceneDelegateClassName<\/key>\s*<string>EXExpoAppSceneDelegate</,
      /UIBackgroundModes<\/key>\s*<array>(\s*<string>[^<]*<\/string>)*\s*<string>processing</,
      /BGTaskSchedulerPermittedIdentifiers<\/key>\s*<array>\s*<string>com\.expo\.modules\.backgroundtask\.processing</,
      /CFBundleURLSchemes<\/key>\s*<array>\s*<string>rackyield</,
    ],
  };
}

function listAndroidExpectations() {
  const [, { widgets, fonts }] = appConfig.plugins.find(
    ([pluginName]) => pluginName === 'react-native-android-widget',
  );
  const widgetFiles = widgets.flatMap(({ name }) => [
    [`java/com/rackyield/app/widget/${name}.java`, [/extends RNWidgetProvider/]],
    [`res/xml/widgetprovider_${name.toLowerCase()}.xml`, [/updatePeriodMillis="1800000"/]],
    [`res/drawable/${name.toLowerCase()}_preview.png`, []],
  ]);
  const fontFiles = fonts.map((fontPath) => [`assets/fonts/${path.basename(fontPath)}`, []]);
  return {
    [`${ANDROID_SOURCES}/AndroidManifest.xml`]: [
      /<data android:scheme="rackyield"/,
      /default_notification_channel_id" android:value="alerts"/,
      /firebase_messaging_auto_init_enabled" android:value="false"/,
      ...widgets.map(
        ({ name }) =>
          new RegExp(`<receiver android:name=".widget.${name}" android:exported="false"`),
      ),
      ...appConfig.android.blockedPermissions.map(
        (permission) => new RegExp(`android:name="${permission}"[^>]* tools:node="remove"`),
      ),
    ],
    ...Object.fromEntries(
      [...widgetFiles, ...fontFiles].map(([filePath, patterns]) => [
        `${ANDROID_SOURCES}/${filePath}`,
        patterns,
      ]),
    ),
    'android/app/google-services.json': [/project_info/],
    'android/app/build.gradle': [/com\.google\.gms\.google-services/],
    'android/gradle.properties': [/^AsyncStorage_db_size_in_MB=512$/m],
    [`${WIDGET_LIBRARY_SOURCES}/RNWidget.java`]: [
      /UUID\.randomUUID\(\) \+ "\.png"/,
      /intent\.setData\(/,
    ],
    [`${WIDGET_LIBRARY_SOURCES}/RNWidgetImageProvider.java`]: [/if \(!file\.isFile\(\)\)/],
  };
}

const outputDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'rackyield-prebuild-'));
try {
  copyProject(outputDirectory);
  checkGoogleServicesRequirement(outputDirectory);
  runPrebuild(outputDirectory);
  const expectations = Object.entries({ ...listIosExpectations(), ...listAndroidExpectations() });
  for (const [filePath, patterns] of expectations) {
    const text = fs.readFileSync(path.join(outputDirectory, filePath), 'utf8');
    for (const pattern of patterns) assert(pattern.test(text), `${filePath} must match ${pattern}`);
  }
  console.log(`Checked ${expectations.length} native files`);
} finally {
  fs.rmSync(outputDirectory, { recursive: true });
}
