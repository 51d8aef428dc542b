const { firebaseFiles } = require('./firebase-files');

const UNLINKED = { platforms: { android: null, ios: null } };

// Firebase's native build steps need its service files, so it is linked only when they exist.
module.exports = {
  dependencies: firebaseFiles
    ? {}
    : { '@react-native-firebase/app': UNLINKED, '@react-native-firebase/crashlytics': UNLINKED },
};
