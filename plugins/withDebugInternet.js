const { AndroidConfig, withDangerousMod } = require('expo/config-plugins');
const path = require('node:path');

const DEBUG_BUILDS = ['debug', 'debugOptimized'];

// app.json blocks INTERNET in the main manifest. A build type's manifest outranks that one, so
// this gives the permission back to the builds that load their code from Metro.
module.exports = (config) =>
  withDangerousMod(config, [
    'android',
    async (mod) => {
      for (const build of DEBUG_BUILDS) {
        const file = path.join(
          mod.modRequest.platformProjectRoot,
          'app/src',
          build,
          'AndroidManifest.xml',
        );
        const manifest = await AndroidConfig.Manifest.readAndroidManifestAsync(file);
        AndroidConfig.Permissions.ensurePermission(manifest, 'android.permission.INTERNET');
        await AndroidConfig.Manifest.writeAndroidManifestAsync(file, manifest);
      }
      return mod;
    },
  ]);
