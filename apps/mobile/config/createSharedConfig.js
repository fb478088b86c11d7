const path = require('node:path');
const { version } = require('../package.json');

const APP_IDENTIFIER = 'app.sahar.mobile';
const COLORS = { light: '#FFE3C3', dark: '#3D2412', accentText: '#9A4F00' };

const SYSTEM_TEXTS = {
  en: { name: 'Sahar', photos: 'Sahar uses the photo you choose as your group’s picture.' },
  ar: { name: 'سَحَر', photos: 'يستخدم سَحَر الصورة التي تختارها صورةً لمجموعتك.' },
};

const createLocale = ({ name, photos }) => ({
  ios: { CFBundleDisplayName: name, NSPhotoLibraryUsageDescription: photos },
  android: { app_name: name },
});

const createIosConfig = (resolvePath) => ({
  bundleIdentifier: APP_IDENTIFIER,
  appleTeamId: process.env.APPLE_TEAM_ID,
  buildNumber: '1',
  icon: { light: resolvePath('assets/icon.png'), dark: resolvePath('assets/icon-dark.png') },
  config: { usesNonExemptEncryption: false },
  // Both App Lock extensions copy these entitlements.
  entitlements: {
    'com.apple.developer.family-controls': true,
    'com.apple.security.application-groups': [`group.${APP_IDENTIFIER}`],
  },
  privacyManifests: {
    NSPrivacyAccessedAPITypes: [
      {
        NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryUserDefaults',
        // The app's own defaults, and the App Group's.
        NSPrivacyAccessedAPITypeReasons: ['CA92.1', '1C8F.1'],
      },
    ],
  },
});

const createAndroidConfig = (resolvePath) => ({
  package: APP_IDENTIFIER,
  versionCode: 1,
  // The server holds the account. Android 12 and later ignore this flag for a device-to-device
  // transfer, from which the rules of expo-secure-store exclude the refresh token.
  allowBackup: false,
  adaptiveIcon: {
    foregroundImage: resolvePath('assets/adaptive-foreground.png'),
    backgroundImage: resolvePath('assets/adaptive-background.png'),
    monochromeImage: resolvePath('assets/adaptive-monochrome.png'),
  },
  // Libraries declare these; the system photo picker and the share sheet need neither.
  blockedPermissions: [
    'android.permission.READ_EXTERNAL_STORAGE',
    'android.permission.WRITE_EXTERNAL_STORAGE',
  ],
});

const createPlugins = (resolvePath) => [
  ['@bacons/apple-targets', { root: resolvePath('modules/app-lock/ios/targets') }],
  [
    'expo-audio',
    { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
  ],
  [
    'expo-image-picker',
    {
      photosPermission: SYSTEM_TEXTS.en.photos,
      cameraPermission: false,
      microphonePermission: false,
    },
  ],
  // supportsRTL and forcesRTL stay unset: they would overwrite the in-app direction at every launch.
  ['expo-localization', { supportedLocales: Object.keys(SYSTEM_TEXTS) }],
  [
    'expo-notifications',
    { icon: resolvePath('assets/notification-icon.png'), color: COLORS.accentText },
  ],
  ['expo-secure-store', { faceIDPermission: false }],
  [
    'expo-splash-screen',
    {
      image: resolvePath('assets/splash.png'),
      imageWidth: 180,
      backgroundColor: COLORS.light,
      dark: { image: resolvePath('assets/splash.png'), backgroundColor: COLORS.dark },
    },
  ],
];

/**
 * Returns the Expo config that the release and dev entries share: everything except the API address
 * and Firebase.
 * @param {string} projectRoot The directory of the calling app.config.js. Expo resolves every path
 *   in a config against it.
 */
function createSharedConfig(projectRoot) {
  const appRoot = path.dirname(require.resolve('../package.json'));
  const resolvePath = (file) => `./${path.relative(projectRoot, path.join(appRoot, file))}`;
  return {
    name: SYSTEM_TEXTS.en.name,
    slug: 'sahar',
    scheme: 'sahar',
    version,
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: resolvePath('assets/icon.png'),
    locales: { en: createLocale(SYSTEM_TEXTS.en), ar: createLocale(SYSTEM_TEXTS.ar) },
    ios: createIosConfig(resolvePath),
    android: createAndroidConfig(resolvePath),
    plugins: createPlugins(resolvePath),
  };
}

module.exports = { createSharedConfig };
