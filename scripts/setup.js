import { spawnSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { brotliCompressSync } from 'node:zlib';

// This file runs before anything is installed, so it uses only what Node has.

export const ROOT = join(import.meta.dirname, '..');
export const APP = join(ROOT, 'app');

const BUILD_INPUTS = ['rules', 'app/src', 'app/locales', 'app/assets', 'app/App.js', 'app/index.js'];
const BUILD_SETTINGS = [
  'app/app.config.js',
  'app/babel.config.cjs',
  'app/metro.config.cjs',
  'app/package-lock.json',
];

// An install from git runs this under npm's own settings, which would send the nested install elsewhere.
const inherited = Object.entries(process.env).filter(
  ([name]) => !/^npm_config_(global|prefix|local_prefix|omit|dry_run)$/i.test(name),
);
const ENV = { ...Object.fromEntries(inherited), EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

/** Runs a program and tells whether it succeeded. Its output goes to `output`: 1 for ours, 2 for our errors. */
export function succeeds(command, args, { cwd = ROOT, env, output = 1 } = {}) {
  const shell = process.platform === 'win32' && command === 'npm';
  return (
    spawnSync(command, args, { cwd, env: { ...ENV, ...env }, stdio: ['ignore', output, 2], shell }).status ===
    0
  );
}

/** Runs a step of the set-up. It prints to standard error, as `npm pack` gives its result on standard output. */
export function step(title, command, args, options) {
  console.error(`\n${title}`);
  if (succeeds(command, args, { output: 2, ...options })) return;
  console.error(`\nThis failed: ${title}`);
  process.exit(1);
}

export const expo = (...args) => [
  process.execPath,
  [join(APP, 'node_modules/expo/bin/cli'), ...args],
  { cwd: APP },
];

function digestOf(paths, salt = '') {
  const filesIn = (path) =>
    statSync(path).isDirectory()
      ? readdirSync(path)
          .sort()
          .flatMap((name) => filesIn(join(path, name)))
      : [path];
  const files = paths.flatMap(filesIn).filter((file) => !file.endsWith('.test.js'));
  return files
    .reduce((hash, file) => hash.update(readFileSync(file)), createHash('sha256').update(salt))
    .digest('hex');
}

/** Does work unless a stamp says that it was done for the same inputs. */
function unlessDone(stamp, digest, work) {
  if (existsSync(stamp) && readFileSync(stamp, 'utf8') === digest) return;
  work();
  writeFileSync(stamp, digest);
}

function install(folder, title) {
  // The SQLite binding is compiled for one version of Node.
  const digest = digestOf([join(folder, 'package-lock.json')], process.versions.modules);
  unlessDone(join(folder, 'node_modules', '.installed'), digest, () => {
    step(title, 'npm', ['ci', '--include=dev', '--no-audit', '--no-fund'], { cwd: folder });
  });
}

export const installServer = () =>
  install(ROOT, "Installing the server's packages (up to two minutes, once)…");

export const installApp = () => install(APP, "Installing the app's packages (about a minute, once)…");

/** The server sends a file's .br twin where there is one. That is smaller and sooner than compressing it on request. */
function compressCode(folder) {
  for (const name of readdirSync(folder, { recursive: true }).filter((one) => /\.(js|wasm)$/.test(one))) {
    writeFileSync(join(folder, `${name}.br`), brotliCompressSync(readFileSync(join(folder, name))));
  }
}

/** Builds the browser app into dist/, which the server serves. */
export function buildWebApp() {
  const digest = digestOf([...BUILD_INPUTS, ...BUILD_SETTINGS].map((path) => join(ROOT, path)));
  unlessDone(join(ROOT, 'dist', '.built'), digest, () => {
    installApp();
    step(
      'Building the browser app (about a minute)…',
      ...expo('export', '--platform', 'web', '--output-dir', '../dist'),
    );
    compressCode(join(ROOT, 'dist'));
  });
}
