const assert = require('node:assert/strict');
const {execFileSync} = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');
const {test} = require('node:test');
const plist = require('@expo/plist').default;
const xcode = require('xcode');
const {name: appName} = require('../app.json');
const {dependencies} = require('../package.json');

process.chdir(path.join(__dirname, '..'));

/** What iOS needs for each permission that src/device requests: a Podfile handler and usage texts. */
const IOS_REQUIREMENTS = {
  CAMERA: {handler: 'Camera', usageKeys: ['NSCameraUsageDescription']},
  CALENDARS: {
    handler: 'Calendars',
    usageKeys: ['NSCalendarsFullAccessUsageDescription', 'NSCalendarsUsageDescription'],
  },
  POST_NOTIFICATIONS: {handler: 'Notifications', usageKeys: []},
};
/** Permissions that Android grants at install time. */
const ANDROID_INSTALL_PERMISSIONS = ['ACCESS_NETWORK_STATE', 'INTERNET', 'RECEIVE_BOOT_COMPLETED', 'WAKE_LOCK'];
const FIREBASE_CREDENTIALS = {
  android: 'android/app/google-services.json',
  ios: 'ios/Floorwright/GoogleService-Info.plist',
};

const readText = filePath => fs.readFileSync(filePath, 'utf8');
const listMatches = (text, pattern) => [...new Set([...text.matchAll(pattern)].map(match => match[1]))].sort();

const manifest = readText('android/app/src/main/AndroidManifest.xml');
const infoPlist = plist.parse(readText('ios/Floorwright/Info.plist'));
const xcodeProject = xcode.project('ios/Floorwright.xcodeproj/project.pbxproj').parseSync();
const fontNames = fs.readdirSync('src/assets/fonts').filter(fileName => fileName.endsWith('.ttf'));
const adapterSource = fs
  .readdirSync('src/device')
  .filter(fileName => !fileName.includes('.test.'))
  .map(fileName => readText(`src/device/${fileName}`))
  .join('\n');

function listRequestedPermissions(platformName) {
  const names = listMatches(adapterSource, new RegExp(`PERMISSIONS\\.${platformName}\\.(\\w+)`, 'g'));
  return adapterSource.includes('requestNotifications(') ? [...names, 'POST_NOTIFICATIONS'] : names;
}

function getAutolinkedLibraries(platform) {
  const commandArguments = ['expo-modules-autolinking', 'react-native-config', '--json', '--platform', platform];
  return JSON.parse(execFileSync('npx', commandArguments, {encoding: 'utf8'})).dependencies;
}

test('Android declares exactly the permissions that the app requests', () => {
  const declaredNames = listMatches(manifest, /<uses-permission android:name="android\.permission\.(\w+)" \/>/g);

  assert.deepEqual(declaredNames, [...listRequestedPermissions('ANDROID'), ...ANDROID_INSTALL_PERMISSIONS].sort());
});

test('Android declares or removes every permission in the manifest of a linked library', () => {
  const permissionPattern = /<uses-permission\s+android:name="([\w.]+)"/g;
  const libraryManifests = Object.values(getAutolinkedLibraries('android'))
    .map(library => path.join(library.platforms.android.sourceDir, 'src/main/AndroidManifest.xml'))
    .filter(manifestPath => fs.existsSync(manifestPath));

  const libraryPermissions = listMatches(libraryManifests.map(readText).join('\n'), permissionPattern);

  assert.deepEqual(
    libraryPermissions.filter(name => !manifest.includes(`"${name}"`)),
    [],
  );
});

test('the Podfile sets up exactly the permissions that the app requests', () => {
  const [, handlerList] = /setup_permissions\(\[(.*?)\]\)/s.exec(readText('ios/Podfile'));

  const expectedHandlers = listRequestedPermissions('IOS').map(name => IOS_REQUIREMENTS[name].handler);

  assert.deepEqual(listMatches(handlerList, /'(\w+)'/g), expectedHandlers.sort());
});

test('Info.plist has a usage text for each permission that the app requests', () => {
  const usageKeys = listRequestedPermissions('IOS').flatMap(name => IOS_REQUIREMENTS[name].usageKeys);

  assert.deepEqual(
    usageKeys.filter(key => !infoPlist[key]),
    [],
  );
});

test('release builds allow no cleartext HTTP', () => {
  assert.match(manifest, /usesCleartextTraffic="\$\{usesCleartextTraffic\}"/);
  assert.equal(infoPlist.NSAppTransportSecurity, undefined);
});

test('both platforms register the deep link scheme', () => {
  assert.match(manifest, /android:scheme="floorwright"/);
  assert.deepEqual(infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes, ['floorwright']);
});

test('both platforms start the component that index.js registers', () => {
  assert.match(readText('android/app/src/main/java/com/floorwright/app/MainActivity.kt'), new RegExp(`"${appName}"`));
  assert.match(readText('ios/Floorwright/AppDelegate.swift'), new RegExp(`"${appName}"`));
});

test('Android has a current copy of every font', () => {
  for (const fontName of fontNames) {
    const androidFont = fs.readFileSync(`android/app/src/main/assets/fonts/${fontName}`);
    assert.ok(androidFont.equals(fs.readFileSync(`src/assets/fonts/${fontName}`)), `${fontName} differs`);
  }
});

test('iOS bundles the fonts, the splash screen and the privacy manifest', () => {
  const {files} = xcodeProject.pbxResourcesBuildPhaseObj(xcodeProject.getFirstTarget().uuid);
  const resourceNames = files.map(file => file.comment.replace(' in Resources', ''));

  const expectedNames = [...fontNames, `${infoPlist.UILaunchStoryboardName}.storyboard`, 'PrivacyInfo.xcprivacy'];

  assert.deepEqual(
    expectedNames.filter(name => !resourceNames.includes(name)),
    [],
  );
});

test('iOS registers the text fonts and the icon font', () => {
  assert.deepEqual(infoPlist.UIAppFonts, [...fontNames, 'MaterialDesignIcons.ttf']);
});

test('every source file of the Xcode project exists', () => {
  const filePaths = Object.values(xcodeProject.pbxFileReferenceSection())
    .filter(reference => reference.sourceTree === '"<group>"')
    .map(reference => reference.path.replaceAll('"', ''))
    // `pod install` writes these.
    .filter(filePath => !filePath.startsWith('Target Support Files/') && !filePath.includes('Pods'));

  assert.deepEqual(
    filePaths.filter(filePath => !fs.existsSync(path.join('ios', filePath))),
    [],
  );
});

for (const platform of ['android', 'ios']) {
  test(`${platform} links every native library, and Firebase only with its credentials`, () => {
    const hasCredentials = fs.existsSync(FIREBASE_CREDENTIALS[platform]);
    // Expo modules are linked through the `expo` package, which `expo-modules-autolinking verify` checks.
    const expectedNames = Object.keys(dependencies)
      .filter(name => !name.startsWith('expo-') && (hasCredentials || !name.startsWith('@react-native-firebase/')))
      .filter(name => fs.readdirSync(`node_modules/${name}`).some(fileName => fileName.endsWith('.podspec')))
      .filter(name => name !== 'react-native');

    assert.deepEqual(Object.keys(getAutolinkedLibraries(platform)).sort(), expectedNames.sort());
  });
}
