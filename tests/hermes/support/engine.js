// Runs project code on Hermes: the VM that HERMES names, or else the one in hermes-engine-cli.
const { transformFileSync, transformSync } = require('@babel/core');
const { build, stop } = require('esbuild');
const { execFileSync } = require('node:child_process');
const { mkdtempSync, rmSync, writeFileSync } = require('node:fs');
const { tmpdir } = require('node:os');
const path = require('node:path');

const ROOT = path.join(__dirname, '../../..');
const PACKAGED = {
  linux: 'linux64-bin/hermes',
  darwin: 'osx-bin/hermes',
  win32: 'win64-bin/hermes.exe',
};

const isPackaged = !process.env.HERMES;
const VM = process.env.HERMES || require.resolve(`hermes-engine-cli/${PACKAGED[process.platform]}`);

// As Metro asks for an Android release.
const CALLER = {
  name: 'metro',
  bundler: 'metro',
  platform: 'android',
  engine: 'hermes',
  isDev: false,
  supportsStaticESM: true,
};
// The packaged VM is older than a phone's, and lacks this syntax.
const OLDER_SYNTAX = ['block-scoping', 'classes', 'unicode-regex', 'async-to-generator'].map(
  (name) => `@babel/plugin-transform-${name}`,
);

const likeMetro = (standIns) => ({
  name: 'like-metro',
  setup(bundler) {
    for (const [pattern, file] of Object.entries(standIns)) {
      bundler.onResolve({ filter: new RegExp(pattern) }, () => ({
        path: file.replace('<rootDir>', ROOT),
      }));
    }
    bundler.onLoad({ filter: /\.(m?js|ts)$/ }, ({ path: file }) => {
      if (file.includes(path.join('@babel', 'runtime'))) return undefined;
      const { code } = transformFileSync(file, {
        cwd: ROOT,
        caller: CALLER,
        envName: 'production',
      });
      const lowering = { configFile: false, plugins: OLDER_SYNTAX };
      return { contents: isPackaged ? transformSync(code, lowering).code : code };
    });
  },
});

/**
 * Bundles a module whose exports are functions. `standIns` maps import patterns to files, as Jest's
 * moduleNameMapper does. Resolves to `call(name, input, env)`, which runs one export in a fresh VM
 * and returns its result, both as JSON.
 */
exports.loadOnHermes = async (entry, standIns) => {
  const imports = [...(isPackaged ? ['./olderVm'] : []), './phoneGlobals'].map(
    (name) => `import '${name}';`,
  );
  const { outputFiles } = await build({
    stdin: {
      contents: `${imports.join('')} import * as all from ${JSON.stringify(entry)}; globalThis.exported = all;`,
      resolveDir: __dirname,
    },
    bundle: true,
    write: false,
    format: 'iife',
    target: isPackaged ? 'es2019' : 'esnext',
    plugins: [likeMetro(standIns)],
  });

  await stop();

  return (name, input, env) => {
    const folder = mkdtempSync(path.join(tmpdir(), 'coping-skills-'));
    const script = path.join(folder, 'script.js');
    writeFileSync(
      script,
      `${outputFiles[0].text}
      Promise.resolve(JSON.parse(${JSON.stringify(JSON.stringify(input ?? null))}))
        .then(exported.${name})
        .then(
          function (result) { print(JSON.stringify({ result: result })); },
          function (error) { print(JSON.stringify({ error: error.stack })); }
        );`,
    );
    try {
      const { result, error } = JSON.parse(
        execFileSync(VM, ['-O', '-w', script], {
          env: { ...process.env, LC_ALL: 'C.UTF-8', ...env },
          maxBuffer: Infinity,
        }),
      );
      if (error) throw new Error(`On Hermes: ${error}`);
      return result;
    } finally {
      rmSync(folder, { recursive: true });
    }
  };
};
