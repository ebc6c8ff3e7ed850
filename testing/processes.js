import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';

export const ROOT = join(import.meta.dirname, '..');
export const COMMAND = [process.execPath, join(ROOT, 'server', 'cli', 'main.js')];

let scratch;

/** A new folder, which is removed when the process ends. */
export function scratchFolder() {
  if (!scratch) {
    scratch = mkdtempSync(join(tmpdir(), 'fleet-'));
    process.on('exit', () => rmSync(scratch, { recursive: true, force: true }));
  }
  return mkdtempSync(join(scratch, 'in-'));
}

export async function freePort() {
  const listener = createServer().listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const { port } = listener.address();
  await new Promise((resolve) => listener.close(resolve));
  return port;
}

/** Runs the command line, and gives `{code, stdout, stderr}`. */
export function runCommand(env, ...args) {
  const options = { env: { ...process.env, ...env }, maxBuffer: 2 ** 30 };
  return new Promise((resolve) => {
    execFile(COMMAND[0], [COMMAND[1], ...args], options, (error, stdout, stderr) =>
      resolve({ code: error?.code ?? 0, stdout, stderr }),
    );
  });
}

/** Starts a server as a process of its own on loopback, and resolves once it has printed its address. */
export async function spawnServer(env, command = [...COMMAND, 'serve'], options = {}) {
  const child = spawn(command[0], command.slice(1), {
    env: { ...process.env, HOST: '127.0.0.1', PORT: '0', ...env },
    stdio: ['ignore', 'pipe', 'pipe'],
    ...options,
  });
  const kill = () => child.kill('SIGKILL');
  process.on('exit', kill);
  const exited = once(child, 'exit').finally(() => process.off('exit', kill));
  let output = '';
  const url = await new Promise((resolve, reject) => {
    for (const stream of [child.stdout, child.stderr]) {
      stream.setEncoding('utf8').on('data', (text) => {
        output += text;
        const [, address] = /is at (http:\S+)/.exec(text) ?? [];
        if (address) resolve(address);
      });
    }
    exited.then(() => reject(new Error(`The server ended before it listened:\n${output}`)));
  });
  return {
    url,
    pid: child.pid,
    output: () => output,
    /** Resolves to the exit code. */
    stop: (signal = 'SIGTERM') => (child.kill(signal), exited.then(([code]) => code)),
  };
}

/** Repeats a check until it stops throwing, and gives what it returns. */
export async function eventually(check, withinMs = 15_000) {
  for (const deadline = Date.now() + withinMs; ; await sleep(25)) {
    try {
      return await check();
    } catch (error) {
      if (Date.now() > deadline) throw error;
    }
  }
}

/** A seeded source of numbers from 0 up to 1, with `pick` for one of a list. */
export function seeded(seed) {
  const generator = xoroshiro128plus(seed);
  const random = () => uniformFloat64(generator);
  return Object.assign(random, { pick: (items) => items[Math.floor(random() * items.length)] });
}
