// Runs Expo's command line with no account, telemetry or network: `node scripts/expo.js start`.
const { spawnSync } = require('node:child_process');

const { status } = spawnSync(
  process.execPath,
  [require.resolve('expo/bin/cli'), ...process.argv.slice(2)],
  {
    stdio: 'inherit',
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1', ...process.env },
  },
);
process.exit(status ?? 1);
