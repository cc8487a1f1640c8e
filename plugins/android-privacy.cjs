// Turns off what Android's libraries would tell Google, or have Play Services download.
const { removal, setting, withApplicationElements } = require('./edits.cjs');

const scannerDownload = removal('com.google.mlkit.vision.DEPENDENCIES');
const photoPickerDownload = removal('com.google.android.gms.metadata.ModuleDependencies');
const emojiFontDownload = {
  $: {
    'android:name': 'androidx.startup.InitializationProvider',
    'android:authorities': '${applicationId}.androidx-startup',
    'android:exported': 'false',
    'tools:node': 'merge',
  },
  'meta-data': [removal('androidx.emoji2.text.EmojiCompatInitializer')],
};

module.exports = (config) =>
  withApplicationElements(config, {
    'meta-data': [
      setting('android.webkit.WebView.EnableSafeBrowsing', false),
      setting('android.webkit.WebView.MetricsOptOut', true),
      scannerDownload,
    ],
    service: [photoPickerDownload],
    provider: [emojiFontDownload],
  });
