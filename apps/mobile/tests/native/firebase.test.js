const assert = require('node:assert/strict');
const fs = require('node:fs');
const { before, describe, test } = require('node:test');
const plist = require('@expo/plist').default;
const { copyApp, openProject } = require('./support/prebuild');

const FIREBASE_LIBRARIES = ['@react-native-firebase/app', '@react-native-firebase/crashlytics'];
const FILE_CONTENTS = {
  'GoogleService-Info.plist': plist.build({ BUNDLE_ID: 'app.sahar.mobile' }),
  'google-services.json': JSON.stringify({ project_info: { project_id: 'sahar-test' } }),
};

function createProject(fileNames) {
  const project = openProject(copyApp());
  for (const name of fileNames) fs.writeFileSync(project.resolvePath(name), FILE_CONTENTS[name]);
  return project;
}

const listFirebaseLibraries = (project, platform) =>
  project.listLinkedLibraries(platform).filter((name) => FIREBASE_LIBRARIES.includes(name));

describe('without Firebase files', () => {
  const project = createProject([]);
  before(() => project.runPrebuild('all'));

  for (const platform of ['ios', 'android']) {
    test(`${platform} links no Firebase library`, () => {
      assert.deepEqual(listFirebaseLibraries(project, platform), []);
    });
  }

  test('the app delegate does not reference Firebase', () => {
    assert.doesNotMatch(project.readText('ios/Sahar/AppDelegate.swift'), /Firebase/);
  });

  test('Gradle applies no Firebase plugin', () => {
    assert.doesNotMatch(project.readText('android/app/build.gradle'), /google-services|firebase/);
  });

  test('the app receives the API address and no Firebase flag', () => {
    const { apiUrl, hasFirebase } = project.getPublicConfig().extra;

    assert.deepEqual([apiUrl, hasFirebase], ['https://api.example.com', undefined]);
  });
});

describe('with Firebase files', () => {
  const project = createProject(Object.keys(FILE_CONTENTS));
  before(() => project.runPrebuild('all'));

  for (const platform of ['ios', 'android']) {
    test(`${platform} links the Firebase libraries`, () => {
      assert.deepEqual(listFirebaseLibraries(project, platform), FIREBASE_LIBRARIES);
    });
  }

  test('the app delegate configures Firebase', () => {
    assert.match(project.readText('ios/Sahar/AppDelegate.swift'), /FirebaseApp\.configure\(\)/);
  });

  test('iOS takes Firebase from CocoaPods as static frameworks', () => {
    const properties = JSON.parse(project.readText('ios/Podfile.properties.json'));

    assert.equal(properties['ios.useFrameworks'], 'static');
    assert.match(project.readText('ios/Podfile'), /\$RNFirebaseDisableSPM = true/);
  });

  test('the Xcode project holds the Firebase file beside both extensions', () => {
    const xcodeProject = project.readText('ios/Sahar.xcodeproj/project.pbxproj');

    assert.match(xcodeProject, /GoogleService-Info\.plist in Resources/);
    assert.match(xcodeProject, /AppLockMonitor\.appex in Embed/);
    assert.match(xcodeProject, /AppLockShield\.appex in Embed/);
  });

  test('Gradle applies both Firebase plugins', () => {
    const buildFile = project.readText('android/app/build.gradle');

    assert.match(buildFile, /com\.google\.gms\.google-services/);
    assert.match(buildFile, /com\.google\.firebase\.crashlytics/);
  });

  test('the app is told that Firebase is available', () => {
    assert.equal(project.getPublicConfig().extra.hasFirebase, true);
  });
});

describe('with one Firebase file', () => {
  const project = createProject(['google-services.json']);

  test('the config names the missing file', () => {
    assert.throws(project.getPublicConfig, /GoogleService-Info\.plist is missing/);
  });
});
