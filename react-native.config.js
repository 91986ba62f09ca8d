const { hasCrashReports } = require('./firebase.config');

const UNLINKED = { platforms: { android: null, ios: null } };

module.exports = {
  dependencies: {
    // Firebase's native code needs its config plugins, so it is linked only when they run.
    ...(!hasCrashReports && {
      '@react-native-firebase/app': UNLINKED,
      '@react-native-firebase/crashlytics': UNLINKED,
    }),
  },
};
