/**
 * What can be checked of the phone app without a phone: both bundles export, and the native projects generate,
 * with and without Firebase's files. Everything is written to a temporary folder.
 */
import assert from 'node:assert/strict';
import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync, symlinkSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { LANGUAGES } from '#rules';
import { APP_FOLDER, ROOT, runExpo } from './expo.js';

const SETTINGS = [
  'app.config.js',
  'firebaseFiles.cjs',
  'withoutPush.cjs',
  'package.json',
  'assets',
  'locales',
];
const scratch = mkdtempSync(join(tmpdir(), 'site-tracking-native-'));

function exportBundles() {
  const output = join(scratch, 'bundles');
  // Hermes's compiler ships for x86 only.
  const bytecode = process.arch === 'x64' ? [] : ['--no-bytecode'];
  runExpo(['export', '--platform', 'ios', '--platform', 'android', '--output-dir', output, ...bytecode]);
  assert.deepEqual(readdirSync(join(output, '_expo/static/js')).sort(), ['android', 'ios']);
}

/** Generates the native projects from a copy of the app's settings, and returns a reader of their files. */
function prebuild(name, { extraFiles = {}, env }) {
  const folder = join(scratch, name);
  for (const entry of SETTINGS) {
    cpSync(join(APP_FOLDER, entry), join(folder, entry), { recursive: true });
  }
  symlinkSync(join(ROOT, 'node_modules'), join(folder, 'node_modules'), 'junction');
  for (const [file, text] of Object.entries(extraFiles)) writeFileSync(join(folder, file), text);
  runExpo(['prebuild', '--no-install'], { cwd: folder, env: { CI: '1', ...env } });
  return (file) => readFileSync(join(folder, file), 'utf8');
}

function checkPlainProjects() {
  const read = prebuild('plain', { env: { BUILD_NUMBER: '42' } });
  const manifest = read('android/app/src/main/AndroidManifest.xml');
  assert.match(manifest, /RECORD_AUDIO" tools:node="remove"/);
  assert.match(manifest, /usesCleartextTraffic="false"/);
  assert.match(read('ios/SiteTracking/Info.plist'), /NSAllowsArbitraryLoads<\/key>\s*<false/);
  assert.doesNotMatch(read('android/app/build.gradle'), /google-services/);
  assert.match(manifest, /allowBackup="false"/);
  assert.doesNotMatch(read('ios/SiteTracking/SiteTracking.entitlements'), /aps-environment/);
  checkBuildNumber(read, 42);
  checkPermissionPrompts(read);
}

function checkBuildNumber(read, number) {
  assert.match(read('android/app/build.gradle'), new RegExp(`versionCode ${number}\\n`));
  assert.match(
    read('ios/SiteTracking/Info.plist'),
    new RegExp(`CFBundleVersion</key>\\s*<string>${number}<`),
  );
}

/** iOS says why the app asks, in each language, and never in a library's words. */
function checkPermissionPrompts(read) {
  const prompts = JSON.parse(read('locales/permissions.json'));
  const asked = read('ios/SiteTracking/Info.plist').match(/NS\w+UsageDescription/g);
  assert.deepEqual(asked.sort(), Object.keys(prompts.en).sort());
  for (const [key, english] of Object.entries(prompts.en)) {
    assert.ok(read('ios/SiteTracking/Info.plist').includes(english), key);
    for (const language of LANGUAGES) {
      const strings = read(`ios/SiteTracking/Supporting/${language}.lproj/InfoPlist.strings`);
      assert.ok(strings.includes(`${key} = "${prompts[language][key]}";`), `${key} in ${language}`);
    }
  }
}

function checkFirebaseProjects() {
  const read = prebuild('firebase', {
    env: { BUILD_NUMBER: '' },
    extraFiles: {
      'google-services.json': '{}',
      'GoogleService-Info.plist': '<?xml version="1.0"?><plist version="1.0"><dict/></plist>',
    },
  });
  checkBuildNumber(read, 1);
  assert.doesNotMatch(read('ios/SiteTracking/SiteTracking.entitlements'), /aps-environment/);
  assert.match(read('android/app/build.gradle'), /com\.google\.firebase\.crashlytics/);
  assert.match(read('ios/SiteTracking/AppDelegate.swift'), /FirebaseApp\.configure/);
}

/** Metro fails in odd ways on a Node that React Native does not support. */
function checkNodeRange() {
  const rangeOf = (folder) => JSON.parse(readFileSync(join(folder, 'package.json'), 'utf8')).engines.node;
  assert.equal(rangeOf(ROOT), rangeOf(join(ROOT, 'node_modules/react-native')));
}

try {
  checkNodeRange();
  exportBundles();
  checkPlainProjects();
  checkFirebaseProjects();
  console.log('Both bundles export, and the native projects generate with and without Firebase.');
} finally {
  rmSync(scratch, { recursive: true, force: true });
}
