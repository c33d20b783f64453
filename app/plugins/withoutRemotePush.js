const { withEntitlementsPlist } = require('expo/config-plugins');

// expo-notifications always asks for Apple's push entitlement. Local notices need none, and a free
// developer account cannot sign an app that has it.
module.exports = (config) =>
  withEntitlementsPlist(config, (plist) => {
    delete plist.modResults['aps-environment'];
    return plist;
  });
