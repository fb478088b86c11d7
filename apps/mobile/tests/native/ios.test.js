const assert = require('node:assert/strict');
const { before, test } = require('node:test');
const plist = require('@expo/plist').default;
const { IOSConfig } = require('expo/config-plugins');
const { copyApp, openProject } = require('./support/prebuild');

const APP_GROUP = 'group.app.sahar.mobile';
const TARGETS_DIRECTORY = 'modules/app-lock/ios/targets';
const EXTENSIONS = [
  ['AppLockMonitor', 'monitor', 'com.apple.deviceactivity.monitor-extension'],
  ['AppLockShield', 'shield', 'com.apple.ManagedSettingsUI.shield-configuration-service'],
];

const project = openProject(copyApp());
const readPlist = (file) => plist.parse(project.readText(file));
const readXcodeProject = () => IOSConfig.XcodeUtils.getPbxproj(project.resolvePath('.'));
const listComments = (references) => references.map((reference) => reference.comment);

function getReleaseSettings(targetName) {
  const query = { targetName, buildConfiguration: 'Release' };
  return IOSConfig.Target.getXCBuildConfigurationFromPbxproj(readXcodeProject(), query)
    .buildSettings;
}

before(() => project.runPrebuild('ios'));

for (const targetName of ['Sahar', 'AppLockMonitor', 'AppLockShield']) {
  test(`${targetName} is signed with Family Controls and the App Group`, () => {
    const entitlements = readPlist(`ios/${getReleaseSettings(targetName).CODE_SIGN_ENTITLEMENTS}`);

    assert.equal(entitlements['com.apple.developer.family-controls'], true);
    assert.deepEqual(entitlements['com.apple.security.application-groups'], [APP_GROUP]);
  });
}

for (const [targetName, directory, extensionPoint] of EXTENSIONS) {
  const readExtension = () => readPlist(`${TARGETS_DIRECTORY}/${directory}/Info.plist`).NSExtension;

  test(`${targetName} declares its extension point`, () => {
    assert.equal(readExtension().NSExtensionPointIdentifier, extensionPoint);
  });

  test(`${targetName} defines the principal class that its Info.plist names`, () => {
    const className = readExtension().NSExtensionPrincipalClass.split('.').at(-1);
    const source = project.readText(`${TARGETS_DIRECTORY}/${directory}/${className}.swift`);

    assert.match(source, new RegExp(`class ${className}:`));
  });

  test(`${targetName} has a bundle identifier under the app's`, () => {
    const { PRODUCT_BUNDLE_IDENTIFIER } = getReleaseSettings(targetName);

    assert.equal(PRODUCT_BUNDLE_IDENTIFIER, `app.sahar.mobile.${directory}`);
  });

  test(`${targetName} supports the app's oldest iOS version`, () => {
    assert.equal(
      getReleaseSettings(targetName).IPHONEOS_DEPLOYMENT_TARGET,
      getReleaseSettings('Sahar').IPHONEOS_DEPLOYMENT_TARGET,
    );
  });

  test(`${targetName} compiles its own and the shared sources`, () => {
    const [, target] = IOSConfig.Target.findNativeTargetByName(readXcodeProject(), targetName);

    assert.deepEqual(listComments(target.fileSystemSynchronizedGroups), [directory, '_shared']);
  });

  test(`${targetName} declares the App Group defaults in its own privacy manifest`, () => {
    const manifest = readPlist(`${TARGETS_DIRECTORY}/${directory}/PrivacyInfo.xcprivacy`);
    const [entry] = manifest.NSPrivacyAccessedAPITypes;

    assert.equal(entry.NSPrivacyAccessedAPIType, 'NSPrivacyAccessedAPICategoryUserDefaults');
    assert.deepEqual(entry.NSPrivacyAccessedAPITypeReasons, ['1C8F.1']);
  });

  test(`${targetName} is embedded in the app`, () => {
    const phases = Object.values(readXcodeProject().hash.project.objects.PBXCopyFilesBuildPhase);
    const embeddedFiles = listComments(phases.flatMap((phase) => phase.files ?? []));

    assert.ok(embeddedFiles.includes(`${targetName}.appex in Embed Foundation Extensions`));
  });
}

test('LockStore opens the App Group of the entitlements', () => {
  const source = project.readText(`${TARGETS_DIRECTORY}/_shared/LockStore.swift`);

  assert.ok(source.includes(`UserDefaults(suiteName: "${APP_GROUP}")`));
});

test('the shield has its icon', () => {
  assert.ok(project.hasFile(`${TARGETS_DIRECTORY}/shield/Assets.xcassets/sun.imageset/1x.png`));
});

test('the photo library is the only usage description', () => {
  const keys = Object.keys(readPlist('ios/Sahar/Info.plist'));

  assert.deepEqual(
    keys.filter((key) => key.endsWith('UsageDescription')),
    ['NSPhotoLibraryUsageDescription'],
  );
});

test('the photo library description has an Arabic translation', () => {
  const strings = project.readText('ios/Sahar/Supporting/ar.lproj/InfoPlist.strings');

  assert.match(strings, /NSPhotoLibraryUsageDescription"? = "\p{Script=Arabic}/u);
});

test('the app declares no background mode', () => {
  assert.equal(readPlist('ios/Sahar/Info.plist').UIBackgroundModes, undefined);
});

test('the app handles sahar:// links', () => {
  const [urlType] = readPlist('ios/Sahar/Info.plist').CFBundleURLTypes;

  assert.ok(urlType.CFBundleURLSchemes.includes('sahar'));
});

test('the app supports English and Arabic', () => {
  assert.deepEqual(readPlist('ios/Sahar/Info.plist').CFBundleLocalizations, ['en', 'ar']);
});

test('expo-localization leaves the layout direction to the app', () => {
  assert.doesNotMatch(project.readText('ios/Sahar/Info.plist'), /ExpoLocalization_\w+RTL/);
});

test('autolinking registers the Swift module', () => {
  const { pods, modules } = project.findExpoModule('apple', 'app-lock');

  assert.deepEqual([pods[0].podName, modules[0].class], ['AppLock', 'AppLockModule']);
});
