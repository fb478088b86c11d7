const assert = require('node:assert/strict');
const fs = require('node:fs');
const path = require('node:path');
const { before, test } = require('node:test');
const { XML } = require('expo/config-plugins');
const { copyApp, openProject } = require('./support/prebuild');

const MODULE_DIRECTORY = 'modules/app-lock/android/src/main';
const SOURCE_DIRECTORY = `${MODULE_DIRECTORY}/java/app/sahar/applock`;

const project = openProject(copyApp());
const getName = (element) => element.$['android:name'];
const readManifest = async (directory) =>
  (await XML.parseXMLAsync(project.readText(`${directory}/AndroidManifest.xml`))).manifest;

let appManifest;
let moduleManifest;

before(async () => {
  project.runPrebuild('android');
  appManifest = await readManifest('android/app/src/main');
  moduleManifest = await readManifest(MODULE_DIRECTORY);
});

/** Applies the manifest merger's rule to the app and every autolinked package's own manifest. */
async function listMergedPermissions() {
  const manifests = await Promise.all(
    project
      .listAndroidSourceDirectories()
      .map((directory) => path.join(directory, 'src/main'))
      .filter((directory) => project.hasFile(`${directory}/AndroidManifest.xml`))
      .map(readManifest),
  );
  const elements = [appManifest, ...manifests].flatMap((item) => item['uses-permission'] ?? []);
  const removed = elements.filter((element) => element.$['tools:node'] === 'remove').map(getName);
  return [...new Set(elements.map(getName))]
    .filter((name) => !removed.includes(name))
    .map((name) => name.replace('android.permission.', ''))
    .sort();
}

test('the app and its autolinked packages request only the documented permissions', async () => {
  assert.deepEqual(await listMergedPermissions(), [
    'ACCESS_NETWORK_STATE',
    'ACCESS_WIFI_STATE',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_SPECIAL_USE',
    'INTERNET',
    'MODIFY_AUDIO_SETTINGS',
    'PACKAGE_USAGE_STATS',
    'POST_NOTIFICATIONS',
    'RECEIVE_BOOT_COMPLETED',
    'SYSTEM_ALERT_WINDOW',
    'VIBRATE',
  ]);
});

test('the lock service is a private specialUse service with a declared subtype', () => {
  const [service] = moduleManifest.application[0].service;

  assert.equal(service.$['android:foregroundServiceType'], 'specialUse');
  assert.equal(service.$['android:exported'], 'false');
  assert.equal(getName(service.property[0]), 'android.app.PROPERTY_SPECIAL_USE_FGS_SUBTYPE');
});

test('the receiver listens for boot and package replacement', () => {
  const [receiver] = moduleManifest.application[0].receiver;

  assert.deepEqual(receiver['intent-filter'][0].action.map(getName), [
    'android.intent.action.BOOT_COMPLETED',
    'android.intent.action.MY_PACKAGE_REPLACED',
  ]);
});

test('the manifest makes the packages that ProtectedApps queries visible', () => {
  const actions = moduleManifest.queries[0].intent.map((intent) => getName(intent.action[0]));

  assert.deepEqual(
    new Set(actions),
    new Set([
      'android.intent.action.DIAL',
      'android.intent.action.MAIN',
      'android.intent.action.SHOW_ALARMS',
      'android.view.InputMethod',
    ]),
  );
});

test('every component in the module manifest has a class', () => {
  const { service, receiver } = moduleManifest.application[0];

  for (const className of [...service, ...receiver].map((element) => getName(element).slice(1))) {
    const source = project.readText(`${SOURCE_DIRECTORY}/${className}.kt`);
    assert.match(source, new RegExp(`^class ${className} :`, 'm'));
  }
});

test('every resource that the module references is defined', () => {
  const files = fs.readdirSync(project.resolvePath(MODULE_DIRECTORY), { recursive: true });
  const text = files
    .filter((file) => /\.(kt|xml)$/.test(file))
    .map((file) => project.readText(`${MODULE_DIRECTORY}/${file}`))
    .join('\n');
  const findNames = (pattern) => [...text.matchAll(pattern)].map((match) => match[1]);
  const defined = [
    ...files.map((file) => path.parse(file).name),
    ...findNames(/(?:@\+id\/|<color name=")(\w+)/g),
  ];
  const referenced = findNames(/(?:[^.\w]R\.\w+\.|"@\w+\/)(\w+)/g);

  assert.ok(referenced.includes('app_lock_shield'));
  assert.deepEqual(
    referenced.filter((name) => !defined.includes(name)),
    [],
  );
});

test('the app declares no audio service', () => {
  assert.equal(appManifest.application[0].service, undefined);
});

test('backups exclude SecureStore', () => {
  const attributes = appManifest.application[0].$;

  assert.equal(attributes['android:allowBackup'], 'false');
  assert.equal(
    attributes['android:dataExtractionRules'],
    '@xml/secure_store_data_extraction_rules',
  );
});

test('the app handles sahar:// links', () => {
  const filters = appManifest.application[0].activity[0]['intent-filter'];
  const schemes = filters.flatMap((filter) => filter.data ?? []).map((d) => d.$['android:scheme']);

  assert.deepEqual(schemes, ['sahar']);
});

test('the app supports English and right-to-left Arabic', () => {
  const locales = project.readText('android/app/src/main/res/xml/locales_config.xml');

  assert.deepEqual(locales.match(/(?<=name=")\w+/g), ['en', 'ar']);
  assert.equal(appManifest.application[0].$['android:supportsRtl'], 'true');
});

test('expo-localization leaves the layout direction to the app', () => {
  const strings = project.readText('android/app/src/main/res/values/strings.xml');

  assert.doesNotMatch(strings, /ExpoLocalization_\w+RTL/);
});

test('the launcher icon has a monochrome layer', () => {
  const icon = project.readText('android/app/src/main/res/mipmap-anydpi-v26/ic_launcher.xml');

  assert.match(icon, /<monochrome /);
});

test('autolinking registers the Kotlin module', () => {
  const [{ modules }] = project.findExpoModule('android', 'app-lock').projects;

  assert.equal(modules[0].classifier, 'app.sahar.applock.AppLockModule');
});
