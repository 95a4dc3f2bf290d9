import { expect, test } from '@playwright/test';
import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const ANDROID_SOURCES = 'android/app/src';
const PREBUILD_INPUTS = ['app.json', 'package.json', 'assets', 'plugins'];

let projectDirectory: string;

function readGeneratedFile(relativePath: string): string {
  return readFileSync(path.join(projectDirectory, relativePath), 'utf8').replace(/>\s+</g, '><');
}

test.describe.configure({ mode: 'default' });

// Prebuild runs on a copy, because it rewrites package.json.
test.beforeAll(() => {
  projectDirectory = mkdtempSync(path.join(tmpdir(), 'cotside-prebuild-'));
  for (const input of PREBUILD_INPUTS)
    cpSync(input, path.join(projectDirectory, input), { recursive: true });
  symlinkSync(path.resolve('node_modules'), path.join(projectDirectory, 'node_modules'));
  execFileSync('npx', ['expo', 'prebuild', '--no-install'], {
    cwd: projectDirectory,
    stdio: 'pipe',
  });
});

test.afterAll(() => rmSync(projectDirectory, { recursive: true }));

test('the Android main manifest requests no permission except INTERNET', () => {
  const permissions = readGeneratedFile(`${ANDROID_SOURCES}/main/AndroidManifest.xml`).match(
    /<uses-permission[^>]+>/g,
  );

  expect(permissions?.filter((element) => !element.includes('tools:node="remove"'))).toEqual([
    '<uses-permission android:name="android.permission.INTERNET"/>',
  ]);
});

test('the Android release manifest removes INTERNET', () => {
  expect(readGeneratedFile(`${ANDROID_SOURCES}/release/AndroidManifest.xml`)).toContain(
    '"android.permission.INTERNET" tools:node="remove"',
  );
});

test('Android backup is off', () => {
  expect(readGeneratedFile(`${ANDROID_SOURCES}/main/AndroidManifest.xml`)).toContain(
    'android:allowBackup="false"',
  );
});

test('an Android device transfer excludes the database', () => {
  expect(readGeneratedFile(`${ANDROID_SOURCES}/main/AndroidManifest.xml`)).toContain(
    'android:dataExtractionRules="@xml/data_extraction_rules"',
  );
  expect(readGeneratedFile(`${ANDROID_SOURCES}/main/res/xml/data_extraction_rules.xml`)).toMatch(
    /<device-transfer>.*<exclude domain="database"/,
  );
});

test('iOS excludes storage from backups', () => {
  expect(readGeneratedFile('ios/Cotside/Info.plist')).toContain(
    '<key>RCTAsyncStorageExcludeFromBackup</key><true/>',
  );
});

test('iOS requests no permission', () => {
  expect(readGeneratedFile('ios/Cotside/Info.plist')).not.toContain('UsageDescription');
});

test('the iOS privacy manifest declares no collection or tracking', () => {
  const manifest = readGeneratedFile('ios/Cotside/PrivacyInfo.xcprivacy');

  expect(manifest).toContain('<key>NSPrivacyCollectedDataTypes</key><array/>');
  expect(manifest).toContain('<key>NSPrivacyTracking</key><false/>');
});
