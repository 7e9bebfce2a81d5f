const { AndroidConfig, withAndroidManifest, withEntitlementsPlist } = require('expo/config-plugins');

const createRemoval = (name) => ({ $: { 'android:name': name, 'tools:node': 'remove' } });

function removeComponent(application, tagName, name) {
  const otherComponents = (application[tagName] ?? []).filter(({ $ }) => $['android:name'] !== name);
  application[tagName] = [...otherComponents, createRemoval(name)];
}

function removeFirebaseComponents(config) {
  AndroidConfig.Manifest.ensureToolsAvailable(config.modResults);
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults);
  removeComponent(application, 'provider', 'com.google.firebase.provider.FirebaseInitProvider');
  removeComponent(application, 'receiver', 'com.google.firebase.iid.FirebaseInstanceIdReceiver');
  return config;
}

function removePushEntitlement(config) {
  delete config.modResults['aps-environment'];
  return config;
}

/**
 * Removes what expo-notifications adds for remote push. It must precede that plugin in the list, because
 * Expo runs modifications in reverse order.
 */
function withoutRemotePush(config) {
  return withEntitlementsPlist(withAndroidManifest(config, removeFirebaseComponents), removePushEntitlement);
}

module.exports = withoutRemotePush;
