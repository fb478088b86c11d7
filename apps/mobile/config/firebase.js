const fs = require('node:fs');
const path = require('node:path');

const FIREBASE_FILES = { ios: './GoogleService-Info.plist', android: './google-services.json' };

const FIREBASE_PLUGINS = [
  // Under Swift Package Manager, the symbol upload of version 26.4.0 fails the build: it reads
  // GoogleService-Info.plist from ios/, while the plugin copies that file to ios/Sahar/.
  ['@react-native-firebase/app', { ios: { disableSPM: true } }],
  '@react-native-firebase/crashlytics',
  [
    'expo-build-properties',
    { ios: { useFrameworks: 'static', forceStaticLinking: ['RNFBApp', 'RNFBCrashlytics'] } },
  ],
];

/** Throws when only one file exists, because the plugins configure both platforms together. */
function hasFirebaseFiles() {
  const appRoot = path.dirname(require.resolve('../package.json'));
  const missingFiles = Object.values(FIREBASE_FILES).filter(
    (file) => !fs.existsSync(path.join(appRoot, file)),
  );
  if (missingFiles.length === 1) {
    throw new Error(`${missingFiles[0]} is missing: add both Firebase files, or neither`);
  }
  return missingFiles.length === 0;
}

/** Returns `config` with Firebase added, or unchanged when the Firebase files are absent. */
function addFirebase(config) {
  if (!hasFirebaseFiles()) return config;
  return {
    ...config,
    ios: { ...config.ios, googleServicesFile: FIREBASE_FILES.ios },
    android: { ...config.android, googleServicesFile: FIREBASE_FILES.android },
    plugins: [...config.plugins, ...FIREBASE_PLUGINS],
    extra: { ...config.extra, hasFirebase: true },
  };
}

module.exports = { addFirebase, hasFirebaseFiles };
