const { withEntitlementsPlist } = require('expo/config-plugins');

/** expo-notifications asks for push, which local reminders do not need and a free Apple account cannot sign. */
module.exports = function withoutPush(config) {
  return withEntitlementsPlist(config, (entitlements) => {
    delete entitlements.modResults['aps-environment'];
    return entitlements;
  });
};
