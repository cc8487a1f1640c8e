// The two kinds of change that these plugins make. Each may run again on its own result.
const {
  AndroidConfig,
  CodeGenerator,
  withAndroidManifest,
  withAppDelegate,
} = require('expo/config-plugins');

const { ensureToolsAvailable, getMainApplicationOrThrow } = AndroidConfig.Manifest;

const nameOf = ({ $ }) => $['android:name'];
const setting = (name, value) => ({ $: { 'android:name': name, 'android:value': String(value) } });
/** Takes out what a library's manifest would bring in. */
const removal = (name) => ({ $: { 'android:name': name, 'tools:node': 'remove' } });

function withApplicationElements(config, elementsByTag) {
  return withAndroidManifest(config, (mod) => {
    const application = getMainApplicationOrThrow(ensureToolsAvailable(mod.modResults));
    for (const [tag, elements] of Object.entries(elementsByTag)) {
      const names = elements.map(nameOf);
      const others = (application[tag] ?? []).filter((other) => !names.includes(nameOf(other)));
      application[tag] = [...others, ...elements];
    }
    return mod;
  });
}

/** Prebuild stops with an error if AppDelegate.swift has no line that matches `before`. */
function withSwift(config, { tag, before, code }) {
  return withAppDelegate(config, (mod) => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      tag,
      comment: '//',
      src: mod.modResults.contents,
      newSrc: code,
      anchor: before,
      offset: 0,
    }).contents;
    return mod;
  });
}

module.exports = { removal, setting, withApplicationElements, withSwift };
