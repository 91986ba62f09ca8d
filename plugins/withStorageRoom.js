const { withGradleProperties, withInfoPlist } = require('expo/config-plugins');

const ANDROID_CAP = { type: 'property', key: 'AsyncStorage_db_size_in_MB', value: '512' };

/** AsyncStorage stops at 6 MB on Android, and on iOS is left out of the phone's own backups. */
module.exports = function withStorageRoom(config) {
  const withRoom = withGradleProperties(config, (gradle) => ({
    ...gradle,
    modResults: [...gradle.modResults.filter(({ key }) => key !== ANDROID_CAP.key), ANDROID_CAP],
  }));
  return withInfoPlist(withRoom, (plist) => ({
    ...plist,
    modResults: { ...plist.modResults, RCTAsyncStorageExcludeFromBackup: false },
  }));
};
