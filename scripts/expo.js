// Runs Expo's command line with no account or telemetry, offline too: `node scripts/expo.js start`.
const { spawnSync } = require('node:child_process');

const args = process.argv.slice(2);
// Headless mode skips the debugger's download, but also the QR code.
const showsQrCode = args[0] === 'start' && process.stdout.isTTY;

const { status } = spawnSync(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
  stdio: 'inherit',
  env: {
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_UNSTABLE_BONJOUR: '0',
    EXPO_UNSTABLE_HEADLESS: showsQrCode ? '0' : '1',
    ...process.env,
  },
});
process.exit(status ?? 1);
