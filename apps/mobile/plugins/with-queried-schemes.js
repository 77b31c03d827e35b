const { withAndroidManifest } = require('expo/config-plugins');

/** Declares `schemes` under `<queries>`; without that, `canOpenURL` is false for them on Android 11 and later. */
module.exports = function withQueriedSchemes(config, schemes) {
  return withAndroidManifest(config, (manifestConfig) => {
    const [queries] = manifestConfig.modResults.manifest.queries;
    const otherIntents = queries.intent.filter(
      (intent) => !schemes.includes(intent.data?.[0].$['android:scheme']),
    );
    const schemeIntents = schemes.map((scheme) => ({
      action: [{ $: { 'android:name': 'android.intent.action.VIEW' } }],
      data: [{ $: { 'android:scheme': scheme } }],
    }));
    queries.intent = [...otherIntents, ...schemeIntents];
    return manifestConfig;
  });
};
