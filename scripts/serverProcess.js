/** Runs the real server as a child process on a free loopback port, for tests and benchmarks. */
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';

export const SERVER_FILE = fileURLToPath(new URL('../backend/server.js', import.meta.url));

/** The environment of a child, without settings that would aim it at someone's real records or mail. */
export function childEnv(settings) {
  // Blank rather than absent, so that a .env file cannot fill them in either.
  const blank = {
    DATABASE_URL: '',
    DATA_DIR: '',
    BACKUP_DIR: '',
    SMTP_URL: '',
    WEB_DIR: '',
    TRUST_PROXY: '',
    NEW_COMPANIES: '',
    PUBLIC_URL: '',
  };
  return { ...process.env, ...blank, HOST: '127.0.0.1', PORT: '0', DAILY_BACKUPS: 'off', ...settings };
}

/**
 * Resolves once the server has printed its address, with `{ url, pid, output, peakMegabytes, stop }`.
 * `command` is the program and its arguments, and `output` the lines that it has printed.
 */
export async function startServerProcess(settings, { command = [process.execPath, SERVER_FILE], cwd } = {}) {
  const [program, ...args] = command;
  const child = spawn(program, args, { cwd, env: childEnv(settings), stdio: ['ignore', 'pipe', 'inherit'] });
  const exited = once(child, 'close');
  const output = [];
  const url = await new Promise((resolve, reject) => {
    createInterface({ input: child.stdout }).on('line', (line) => {
      output.push(line);
      const address = /http:\/\/127\.0\.0\.1:\d+/.exec(line);
      if (address) resolve(address[0]);
    });
    exited.then(
      () => reject(new Error(`The server ended before it listened.\n${output.join('\n')}`)),
      reject,
    );
  });

  return {
    url,
    pid: child.pid,
    output,
    /** The most memory that the process has held at any time, in millions of bytes. Linux only. */
    peakMegabytes() {
      const [, kibibytes] = /VmHWM:\s*(\d+)/.exec(readFileSync(`/proc/${child.pid}/status`, 'utf8'));
      return (kibibytes * 1024) / 1e6;
    },
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      await exited;
    },
  };
}
