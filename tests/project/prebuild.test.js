// Generates the native projects as a release build does, with no phone SDK, and reads them.
import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { version } from '../../package.json';

const ROOT = path.join(__dirname, '../..');

describe('the generated projects', () => {
  const folder = mkdtempSync(path.join(tmpdir(), 'coping-skills-'));
  const read = (file) => readFileSync(path.join(folder, file), 'utf8');
  const permissionsOf = (build) =>
    [
      ...read(`android/app/src/${build}/AndroidManifest.xml`).matchAll(
        /<uses-permission[^>]*permission\.(\w+)[^>]*>/g,
      ),
    ].map(([tag, name]) => `${tag.includes('tools:node="remove"') ? 'no ' : ''}${name}`);

  beforeAll(() => {
    for (const name of ['app.json', 'package.json', 'assets', 'plugins']) {
      cpSync(path.join(ROOT, name), path.join(folder, name), { recursive: true });
    }
    symlinkSync(path.join(ROOT, 'node_modules'), path.join(folder, 'node_modules'), 'junction');
    const args = [path.join(ROOT, 'scripts/expo.js'), 'prebuild', '--no-install'];
    execFileSync(process.execPath, args, { cwd: folder, stdio: 'pipe' });
  });
  afterAll(() => rmSync(folder, { recursive: true }));

  test('an Android release has no network, storage or media permission', () => {
    expect(permissionsOf('main').sort()).toEqual([
      'VIBRATE',
      'no INTERNET',
      'no READ_EXTERNAL_STORAGE',
      'no READ_MEDIA_IMAGES',
      'no SYSTEM_ALERT_WINDOW',
      'no WRITE_EXTERNAL_STORAGE',
    ]);
  });

  test.each(['debug', 'debugOptimized'])('an Android %s build still reaches Metro', (build) => {
    expect(permissionsOf(build)).toContain('INTERNET');
  });

  test('Android neither backs the data up nor transfers it', () => {
    const manifest = read('android/app/src/main/AndroidManifest.xml');
    expect(manifest).toContain('android:allowBackup="false"');
    expect(manifest).toContain('android:dataExtractionRules="@xml/data_extraction_rules"');
    const rules = read('android/app/src/main/res/xml/data_extraction_rules.xml');
    for (const section of ['cloud-backup', 'device-transfer']) {
      expect(rules.split(section)[1]).toContain('<exclude domain="database" path="."/>');
    }
  });

  test("Android's database has room for a long history", () => {
    expect(read('android/gradle.properties')).toMatch(/^AsyncStorage_db_size_in_MB=256$/m);
  });

  test('a right-to-left language and dark mode change nothing', () => {
    const strings = read('android/app/src/main/res/values/strings.xml');
    expect(strings).toMatch(/"ExpoLocalization_supportsRTL"[^>]*>false</);
    expect(strings).toMatch(/"expo_system_ui_user_interface_style"[^>]*>light</);
    expect(read('ios/CopingSkills/Info.plist')).toMatch(/supportsRTL<\/key>\s*<false/);
  });

  test('no Android theme can be forced dark', () => {
    const themes = read('android/app/src/main/res/values/styles.xml').split('<style ').slice(1);
    expect(themes.length).toBeGreaterThan(1);
    for (const theme of themes) expect(theme).toMatch(/"android:forceDarkAllowed"[^>]*>false</);
  });

  test('iOS uses scenes, and takes the status bar from each screen', () => {
    const plist = read('ios/CopingSkills/Info.plist');
    expect(plist).toMatch(/UIApplicationSceneManifest[^]*EXExpoAppSceneDelegate/);
    expect(read('ios/CopingSkills/AppDelegate.swift')).toContain('ExpoReactNativeFactoryProvider');
    expect(plist).toMatch(/UIViewControllerBasedStatusBarAppearance<\/key>\s*<true/);
  });

  test('both build numbers follow the one version, and iOS declares no encryption', () => {
    const [major, minor, patch] = version.split('.').map(Number);
    const build = major * 1e6 + minor * 1e3 + patch;
    const plist = read('ios/CopingSkills/Info.plist');
    expect(read('android/app/build.gradle')).toMatch(
      new RegExp(`versionCode ${build}\\s+versionName "${version}"`),
    );
    expect(plist).toMatch(new RegExp(`CFBundleVersion</key>\\s*<string>${build}<`));
    expect(plist).toMatch(/ITSAppUsesNonExemptEncryption<\/key>\s*<false/);
  });

  test('iOS keeps storage out of iCloud, and allows no arbitrary loads', () => {
    const plist = read('ios/CopingSkills/Info.plist');
    expect(plist).toMatch(/RCTAsyncStorageExcludeFromBackup<\/key>\s*<true/);
    expect(plist).toMatch(/NSAllowsArbitraryLoads<\/key>\s*<false/);
  });
});
