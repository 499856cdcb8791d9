// An Expo config plugin, for the two native settings that app.json has no key for. It is listed first there,
// so that it runs last.
const { AndroidConfig, withAndroidManifest, withEntitlementsPlist } = require("expo/config-plugins");

/** Android cannot allow HTTP by address range. The sign-in form allows it only on a private network. */
const withPlainHttp = (config) =>
  withAndroidManifest(config, (mod) => {
    AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults).$["android:usesCleartextTraffic"] =
      "true";
    return mod;
  });

/** Reminders are local. The push entitlement that expo-notifications adds would need a paid Apple account. */
const withoutRemotePush = (config) =>
  withEntitlementsPlist(config, (mod) => {
    delete mod.modResults["aps-environment"];
    return mod;
  });

module.exports = (config) => withoutRemotePush(withPlainHttp(config));
