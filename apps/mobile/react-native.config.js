const { hasFirebaseFiles } = require('./config/firebase');

// Linked without its configuration file, Crashlytics fails the iOS build in its symbol upload phase.
const unlinked = { platforms: { ios: null, android: null } };

module.exports = {
  dependencies: hasFirebaseFiles()
    ? {}
    : { '@react-native-firebase/app': unlinked, '@react-native-firebase/crashlytics': unlinked },
};
