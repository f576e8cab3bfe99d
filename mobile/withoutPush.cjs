/**
 * A config plugin that removes the push entitlement which expo-notifications adds. The app's alerts are local, and a
 * free Apple account can't sign it. Plugins' changes run last to first, so this one is listed first.
 */
const { withEntitlementsPlist } = require('expo/config-plugins');

module.exports = (config) =>
  withEntitlementsPlist(config, (entitlements) => {
    delete entitlements.modResults['aps-environment'];
    return entitlements;
  });
