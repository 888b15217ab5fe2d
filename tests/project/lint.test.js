import { spawnSync } from 'node:child_process';
import path from 'node:path';

const ROOT = path.join(__dirname, '../..');

test("ESLint refuses the network, logs and what fails on Hermes in the app's source", () => {
  const lines = [
    "import 'expo/fetch';",
    "import '../screens/about/AboutScreen';",
    "fetch('');",
    "globalThis.fetch('');",
    'new XMLHttpRequest();',
    "new WebSocket('');",
    "navigator.sendBeacon('');",
    "console.log('');",
    'Int32Array.from(new Set());',
    'new Uint8Array(new Set());',
    '[].toSorted();',
    'Object.groupBy([], String);',
    'new Intl.Segmenter();',
    'crypto.randomUUID();',
    'new Date();',
  ];
  const args = [
    'node_modules/eslint/bin/eslint.js',
    '--stdin',
    '--stdin-filename',
    'src/services/sample.js',
    '--format',
    'json',
  ];
  const { stdout } = spawnSync(process.execPath, args, {
    cwd: ROOT,
    input: lines.join('\n'),
    encoding: 'utf8',
  });
  const banned = JSON.parse(stdout)[0].messages.filter(({ ruleId }) =>
    /no-restricted|no-console/.test(ruleId),
  );
  expect([...new Set(banned.map(({ line }) => lines[line - 1]))]).toEqual(lines);
});
