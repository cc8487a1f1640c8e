import { execFile } from 'node:child_process';
import { cp, mkdtemp, readdir, readFile, rm, symlink, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { evidenceEndpoints } from '@giaplai/core/evidence/endpoints';
import { appLinkSettings, phoneApps } from '@giaplai/server/app-links/settings';
import { expect, onTestFinished, test } from 'vitest';
import { z } from 'zod';
import { projectRoot } from '../../../scripts/expo';
import { serverForTests } from '../../support/api-server';

const server = await serverForTests();
const readJson = async (file: string) =>
  JSON.parse(await readFile(join(projectRoot, file), 'utf8'));

/** What Expo would write into the native projects, and link, for a copy with these files added. */
async function resolveBuild(added: Record<string, string> = {}) {
  const cwd = await mkdtemp(join(tmpdir(), 'giaplai-config-'));
  onTestFinished(() => rm(cwd, { recursive: true }));
  for (const file of [
    'package.json',
    'app.json',
    'app.config.cjs',
    'firebase-files.cjs',
    'react-native.config.js',
  ])
    await cp(join(projectRoot, file), join(cwd, file));
  for (const folder of ['node_modules', 'assets', 'plugins', 'server'])
    await symlink(join(projectRoot, folder), join(cwd, folder), 'junction');
  for (const [name, text] of Object.entries(added)) await writeFile(join(cwd, name), text);

  const env = {
    ...process.env,
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_PUBLIC_SERVER_URL: 'https://ky.example.test/',
  };
  const run = async (program: string, ...args: string[]) => {
    const script = join(projectRoot, 'node_modules/expo/bin', program);
    return (await promisify(execFile)(process.execPath, [script, ...args], { cwd, env })).stdout;
  };
  const ask = async (program: string, ...args: string[]) =>
    JSON.parse(await run(program, ...args, '--json'));
  /** Generates the native projects, and gives the text of these files of theirs. */
  const prebuild = async (...files: string[]) => {
    const template = join(projectRoot, 'node_modules/expo/template.tgz');
    await run('cli', 'prebuild', '--no-install', '--template', template);
    return Promise.all(files.map((file) => readFile(join(cwd, file), 'utf8')));
  };
  const [config, { dependencies }] = await Promise.all([
    ask('cli', 'config', '--type', 'introspect'),
    ask('autolinking', 'react-native-config', '--platform', 'ios'),
  ]);
  return {
    config,
    ...config._internal.modResults,
    linked: Object.keys(dependencies),
    ask,
    prebuild,
  };
}

/** Each element under this one, by name, with its value or what the merger does to it. */
function entriesOf({ $, ...children }): Record<string, string> {
  return Object.assign(
    { [$?.['android:name']]: $?.['android:value'] ?? $?.['tools:node'] },
    ...Object.values(children).flat().map(entriesOf),
  );
}

test('a phone build has its permission texts and app links, asks nothing of Google, and has no Firebase without its files', async () => {
  const { config, ios, android, linked } = await resolveBuild();
  expect([config.ios.bundleIdentifier, config.android.package]).toEqual([
    'vn.giaplai.app',
    'vn.giaplai.app',
  ]);

  const texts = Object.fromEntries(
    Object.entries(ios.infoPlist).filter(([key]) =>
      /^NS(?!LocalNetwork).*UsageDescription$/.test(key),
    ),
  );
  expect(texts).toEqual((await readJson(config.locales.vi)).ios);
  expect(Object.keys((await readJson(config.locales.en)).ios).sort()).toEqual(
    Object.keys(texts).sort(),
  );

  const {
    application: [application],
    'uses-permission': permissions,
  } = android.manifest.manifest;
  expect(application.$['android:allowBackup']).toBe('false');
  const asked = permissions
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name'].split('.').at(-1));
  expect(asked.sort().join(' ')).toBe(
    'CAMERA INTERNET MODIFY_AUDIO_SETTINGS RECORD_AUDIO USE_BIOMETRIC USE_FINGERPRINT VIBRATE WRITE_EXTERNAL_STORAGE',
  );

  expect(ios.entitlements['com.apple.developer.associated-domains']).toEqual([
    'applinks:ky.example.test',
  ]);
  const links = application.activity[0]['intent-filter'].find(
    ({ $ }) => $?.['android:autoVerify'] === 'true',
  );
  expect(links.data).toContainEqual({
    $: {
      'android:scheme': 'https',
      'android:host': 'ky.example.test',
      'android:pathPrefix': '/invite/',
    },
  });

  expect(entriesOf(application)).toMatchObject({
    'android.webkit.WebView.EnableSafeBrowsing': 'false',
    'android.webkit.WebView.MetricsOptOut': 'true',
    'androidx.emoji2.text.EmojiCompatInitializer': 'remove',
    'com.google.android.gms.metadata.ModuleDependencies': 'remove',
    'com.google.mlkit.vision.DEPENDENCIES': 'remove',
    'expo.modules.updates.ENABLED': 'false',
  });
  expect(config.extra.hasFirebase).toBe(false);
  expect(linked).toContain('react-native-quick-crypto');
  expect(JSON.stringify([linked, config.plugins])).not.toContain('firebase');
});

test('no library brings ML Kit or Play Services into an Android release', async () => {
  const { android, ask } = await resolveBuild();
  const [{ modules, configuration }, { dependencies }] = await Promise.all([
    ask('autolinking', 'resolve', '--platform', 'android'),
    ask('autolinking', 'react-native-config', '--platform', 'android'),
  ]);
  const libraries = [
    ...modules.flatMap(({ projects }) => projects),
    ...Object.values(dependencies).map(({ name, platforms }) => ({ ...platforms.android, name })),
  ].filter(({ isPureCxxDependency }) => !isPureCxxDependency);
  const uses = new Set();
  for (const { name, sourceDir } of libraries) {
    const script = (await readdir(sourceDir)).find((file) => file.startsWith('build.gradle'));
    const text = await readFile(join(sourceDir, script), 'utf8');
    for (const [, how] of text.matchAll(/(\w+)\W+com\.google\.(android\.gms|mlkit|firebase)/g))
      uses.add(`${name}: ${how}`);
  }
  expect([...uses]).toEqual([
    'expo-camera: barcodeDependencyConfiguration',
    'expo-dev-launcher: debugOnly',
  ]);
  // The first is compileOnly with this property, which the prebuilt library ignores.
  expect(android.gradleProperties).toContainEqual({
    type: 'property',
    key: 'expo.camera.barcode-scanner-enabled',
    value: 'false',
  });
  expect(configuration.buildFromSource).toEqual(['expo-camera']);
});

test('with its files Crashlytics is built in, and collects nothing by default', async () => {
  const { config, ios, android, linked, prebuild } = await resolveBuild({
    'google-services.json': '{}',
    'GoogleService-Info.plist': '<plist version="1.0"><dict/></plist>',
  });
  expect(config.extra.hasFirebase).toBe(true);
  expect(linked).toContain('@react-native-firebase/crashlytics');
  expect(ios.podfileProperties['ios.useFrameworks']).toBe('static');
  expect((await readJson('firebase.json'))['react-native']).toMatchObject({
    app_data_collection_default_enabled: false,
    crashlytics_auto_collection_enabled: false,
  });
  expect(ios.infoPlist.FirebaseSessionsEnabled).toBe(false);

  const entries = entriesOf(android.manifest.manifest.application[0]);
  expect(entries).toMatchObject({
    firebase_data_collection_default_enabled: 'false',
    firebase_sessions_enabled: 'false',
  });
  // What the library declares would override the switch that follows the user.
  const library = 'node_modules/@react-native-firebase/crashlytics/android/src/main';
  const declared = await readFile(join(projectRoot, library, 'AndroidManifest.xml'), 'utf8');
  const fates = [...declared.matchAll(/android:name="(.+?)"/g)].map(([, name]) => entries[name]);
  expect(fates).toEqual(['remove', 'remove']);

  const [gradle, swift] = await prebuild(
    'android/app/build.gradle',
    'ios/GipLai/AppDelegate.swift',
  );
  expect(gradle).toContain("exclude module: 'firebase-crashlytics-ndk'");
  expect(swift).toMatch(
    /import FirebaseCrashlytics.*isExcludedFromBackup.*FirebaseApp\.configure.*sendUnsentReports/s,
  );
});

test('the .well-known files name the apps of the settings, and are absent without them', async () => {
  const names = ['apple-app-site-association', 'assetlinks.json'];
  const ask = ({ url }: { url: string }) =>
    Promise.all(names.map((name) => fetch(`${url}/.well-known/${name}`)));
  expect((await ask(server)).map(({ status }) => status)).toEqual([404, 404]);

  const [upload, store] = ['0A', 'FF'].map((byte) => Array(32).fill(byte).join(':'));
  const schema = z.object(appLinkSettings);
  expect(
    schema.safeParse({ IOS_APP_ID: 'vn.giaplai.app', ANDROID_FINGERPRINTS: '0A:FF' }).error?.issues,
  ).toHaveLength(2);
  const settings = schema.parse({
    IOS_APP_ID: 'AB12CD34EF.vn.giaplai.app',
    ANDROID_FINGERPRINTS: `${upload.toLowerCase()}, ${store}`,
  });
  const [apple, google] = await ask(
    await server.startAnother({ services: { phoneApps: phoneApps(settings) } }),
  );

  expect(apple.headers.get('content-type')).toMatch(/^application\/json/);
  expect((await apple.json()).applinks.details).toEqual([
    {
      appIDs: ['AB12CD34EF.vn.giaplai.app'],
      components: expect.arrayContaining([{ '/': '/invite/*' }]),
    },
  ]);
  expect(await google.json()).toEqual([
    {
      relation: ['delegate_permission/common.handle_all_urls'],
      target: {
        namespace: 'android_app',
        package_name: 'vn.giaplai.app',
        sha256_cert_fingerprints: [upload, store],
      },
    },
  ]);
});

test('the privacy notice gets the operator’s contact without an account', async () => {
  server.services.identity.controllerContact = 'privacy@example.test';
  const { contact } = await server.api.call(evidenceEndpoints.system, {});
  expect(contact).toBe('privacy@example.test');
});
