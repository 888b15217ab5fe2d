// A store takes an update only if its build number is higher. Version 1.3.0 is build 1003000.
module.exports = (config) => {
  const parts = /^(\d{1,3})\.(\d{1,3})\.(\d{1,3})$/.exec(config.version);
  if (!parts) throw new Error('The version in app.json must be three numbers, each under 1000.');
  const build = parts.slice(1).reduce((number, part) => 1000 * number + Number(part), 0);
  return {
    ...config,
    android: { ...config.android, versionCode: build },
    ios: { ...config.ios, buildNumber: String(build) },
  };
};
