import { readFileSync } from 'node:fs';
import path from 'node:path';

import { expo } from '../../package.json';

const ROOT = path.join(__dirname, '../..');

test("the installed AsyncStorage neither deletes Android's database nor crashes when it fails to open", () => {
  const source = readFileSync(
    path.join(
      ROOT,
      'node_modules/@react-native-async-storage/async-storage/android/src/main/java/com/reactnativecommunity/asyncstorage/ReactDatabaseSupplier.java',
    ),
    'utf8',
  );
  const [opening] = source.match(/boolean ensureDatabase\(\)[^]*?\n {2}\}/);
  expect(opening).toContain('getWritableDatabase()');
  expect(opening).not.toContain('deleteDatabase()');
  // Its callers are outside any try, and turn `false` into a rejection.
  expect(opening).not.toMatch(/^\s*throw /m);
  expect(opening).toMatch(/return false;\s*\}$/);
  // Android's own handler would delete a database that it finds corrupt.
  expect(source).toContain('DATABASE_VERSION, corruptDatabase -> {});');
});

test.each([
  ['expo-sharing', 'SharingModule.swift'],
  ['expo-document-picker', 'DocumentPickerModule.swift'],
])('%s anchors its popover on an iPhone too, and is built from that source', (name, file) => {
  const source = readFileSync(path.join(ROOT, 'node_modules', name, 'ios', file), 'utf8');
  const [forAll] = source.split('userInterfaceIdiom == .pad');
  expect(forAll).toMatch(/popoverPresentationController\?\.sourceRect[^]*\.sourceView/);
  // A precompiled module would leave the patch out.
  expect(expo.autolinking.ios.buildFromSource).toContain(name);
});
