// What `expo prebuild` writes for Xcode and Gradle. Nothing is installed or compiled.
import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';
import { beforeAll, expect, test } from 'vitest';

import { EXPO_ENV, PHONE_SERVER, ROOT } from '../../scripts/paths';

const COPY = path.join(ROOT, '.cache/prebuild');
const SOURCES = [
  ...['app.config.ts', 'package.json', 'plugins', 'generated'].map((name) => `app/${name}`),
  'core/src/invitations/app-link-paths.json',
];
const MANIFEST = 'android/app/src/main/AndroidManifest.xml';

const expo = (tool, ...args) =>
  execFileSync('npx', ['--no', '--', tool, ...args], {
    cwd: path.join(COPY, 'app'),
    env: { ...process.env, ...EXPO_ENV, EXPO_PUBLIC_API_URL: PHONE_SERVER },
    encoding: 'utf8',
    stdio: 'pipe',
  });
const generated = (file) => readFileSync(path.join(COPY, 'app', file), 'utf8');
const iosFile = (name) => generated(`ios/MealDecider/${name}`);
const found = (text, pattern) =>
  [...new Set([...text.matchAll(pattern)].map(([, name]) => name))].sort();
const manual = readFileSync(path.join(ROOT, 'docs/phones.md'), 'utf8');
const permissionsPart = manual.split('\n## ').find((part) => part.startsWith('What the app asks'));

beforeAll(() => {
  rmSync(COPY, { recursive: true, force: true });
  for (const name of SOURCES)
    cpSync(path.join(ROOT, name), path.join(COPY, name), { recursive: true });
  expo('expo', 'prebuild', '--no-install');
}, 240_000);

/** Gradle merges these into the app's own. */
function librariesManifests() {
  const link = (command) =>
    JSON.parse(expo('expo-modules-autolinking', command, '-p', 'android', '--json'));
  const folders = [
    ...Object.values(link('search')).map((library) => library.path),
    ...Object.values(link('react-native-config').dependencies).map(({ root }) => root),
  ];
  return folders
    .map((folder) => path.join(folder, 'android/src/main/AndroidManifest.xml'))
    .filter(existsSync)
    .map((file) => readFileSync(file, 'utf8'));
}

test('Android asks for exactly the permissions that the manual lists', () => {
  const asked = found(
    [generated(MANIFEST), ...librariesManifests()].join(),
    /<uses-permission\s+android:name="[\w.]+\.(\w+)"/g
  );
  const removed = found(generated(MANIFEST), /permission\.(\w+)"[^>]*tools:node="remove"/g);
  expect(asked.filter((name) => !removed.includes(name))).toEqual(
    found(permissionsPart, /`([A-Z_]+)`/g)
  );
});

test('iOS asks for exactly those too, and for no push or background work', () => {
  expect(found(iosFile('Info.plist'), /<key>(\w+UsageDescription)</g)).toEqual(
    found(permissionsPart, /`(NS\w+)`/g)
  );
  expect(iosFile('Info.plist')).not.toContain('UIBackgroundModes');
  expect(found(iosFile('MealDecider.entitlements'), /<key>(.+?)</g)).toEqual([
    'com.apple.developer.associated-domains',
  ]);
});

test('the iOS project has a scene manifest, and a delegate that serves it', () => {
  expect(iosFile('Info.plist')).toMatch(/UIApplicationSceneManifest[^]+EXExpoAppSceneDelegate/);
  expect(iosFile('AppDelegate.swift')).toContain('ExpoReactNativeFactoryProvider');
});

test('neither phone backs the app up', () => {
  expect(generated(MANIFEST)).toContain('android:allowBackup="false"');
  expect(iosFile('AppDelegate.swift')).toContain('isExcludedFromBackup = true');
});

test('both claim the server’s invitations and sign-in links', () => {
  expect(iosFile('MealDecider.entitlements')).toContain('applinks:meals.example.com');
  const [filter] = /<intent-filter android:autoVerify="true"[^]+?<\/intent-filter>/.exec(
    generated(MANIFEST)
  );
  expect(found(filter, /android:host="(.+?)"/g)).toEqual(['meals.example.com']);
  expect(found(filter, /android:pathPrefix="(.+?)"/g)).toEqual(['/circle/', '/join/', '/sign-in']);
});
