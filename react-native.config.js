const { firebaseFile } = require('./plugins/firebase-file');

const unlinked = { platforms: { ios: null } };

// Crashlytics' build phase fails without a Firebase file, so its pods are left out too.
module.exports = {
  dependencies: firebaseFile
    ? {}
    : { '@react-native-firebase/app': unlinked, '@react-native-firebase/crashlytics': unlinked },
};
