#!/usr/bin/env node
/** The `construction-site-tracking` command. */
import { existsSync } from 'node:fs';
import { parseArgs } from 'node:util';

import { readSettings } from './app/settings.js';
import { VERSION } from './app/version.js';

const NAME = 'construction-site-tracking';

const HELP = `Usage: ${NAME} [command] [options]

Commands:
  serve          Serve the API and the web app (the default)
  demo           Serve a made-up firm from ./demo-data, and print a sign-in for each role
  backup FILE    Write all records and uploads to FILE; the server may keep running
  restore FILE   Load a backup into an empty data folder and database
  reset-password EMAIL
                 Print a new password for that account, and end its sign-ins

Options:
  --data-dir DIR  The SQLite file and the uploads (DATA_DIR, ./data)
  --host HOST     The address to listen on (HOST, 127.0.0.1)
  --port PORT     The port to listen on (PORT, 4000)
  -h, --help      Show this help
  -v, --version   Show the version

These settings, and DATABASE_URL, SMTP_URL, MAIL_FROM, TRUST_PROXY, RATE_LIMIT_PER_MINUTE and LOG_LEVEL,
are read from the environment and then from ./.env. The demo takes only the options, HOST and PORT.`;

const OPTIONS = {
  'data-dir': { type: 'string' },
  host: { type: 'string' },
  port: { type: 'string' },
  help: { type: 'boolean', short: 'h' },
  version: { type: 'boolean', short: 'v' },
};

function serverSettings(overrides) {
  if (existsSync('.env')) process.loadEnvFile();
  return readSettings({ ...process.env, ...overrides });
}

/** An interrupted backup or restore must still run its exit hooks, which remove what is half done. */
function exitOnInterrupt() {
  process.on('SIGINT', () => process.exit(130));
  process.on('SIGTERM', () => process.exit(143));
}

const tally = ({ records, files }) => `${records} records and ${files} uploads`;

// Each command loads its own code, so that --help is instant.
const COMMANDS = {
  serve: {
    failure: 'The server could not start',
    async run(overrides) {
      const { serve } = await import('./app/serve.js');
      await serve(serverSettings(overrides));
    },
  },
  demo: {
    failure: 'The demo could not start',
    async run(overrides) {
      const { runDemo } = await import('./runDemo.js');
      // Made-up people with a printed password must never reach a real database.
      const address = { HOST: process.env.HOST, PORT: process.env.PORT };
      await runDemo(readSettings({ ...address, DATA_DIR: 'demo-data', ...overrides }));
    },
  },
  backup: {
    failure: 'No backup was made',
    takes: 'the name of one file',
    async run(overrides, file) {
      const { backUp } = await import('./backup/backUp.js');
      exitOnInterrupt();
      const saved = await backUp(serverSettings(overrides), file);
      for (const name of saved.lostFiles) console.error(`Left out, since it is gone from the disk: ${name}`);
      console.log(`Saved ${tally(saved)} to ${file}`);
    },
  },
  restore: {
    failure: 'Nothing was restored',
    takes: 'the name of one file',
    async run(overrides, file) {
      const { restore } = await import('./backup/restore.js');
      exitOnInterrupt();
      const restored = await restore(serverSettings(overrides), file);
      console.log(`Restored ${tally(restored)}, as they were at ${restored.madeAt}`);
    },
  },
  'reset-password': {
    failure: 'No password was changed',
    takes: 'one email address',
    async run(overrides, address) {
      const { resetPassword } = await import('./app/account/resetPassword.js');
      const { withDatabase } = await import('./backup/tables.js');
      const settings = serverSettings(overrides);
      if (!settings.databaseUrl && !existsSync(settings.sqliteFile))
        throw new Error(`There are no records in ${settings.dataDir}. Check DATA_DIR.`);
      const { email, password } = await withDatabase(settings, (db) => resetPassword(db, address));
      console.log(`${email} is signed out everywhere. Its new password: ${password}`);
    },
  },
};

function fail(message, status) {
  console.error(message);
  process.exit(status);
}

function readArguments() {
  try {
    const { values, positionals } = parseArgs({ options: OPTIONS, allowPositionals: true });
    if (values.help || values.version) return { answer: values.help ? HELP : VERSION };

    const [name = 'serve', ...files] = positionals;
    if (!Object.hasOwn(COMMANDS, name)) throw new Error(`There is no command "${name}".`);
    const command = COMMANDS[name];
    if (files.length !== (command.takes ? 1 : 0)) {
      throw new Error(`"${name}" takes ${command.takes ?? 'only options'}.`);
    }
    const settings = Object.entries({ DATA_DIR: values['data-dir'], HOST: values.host, PORT: values.port });
    return { command, file: files[0], overrides: Object.fromEntries(settings.filter(([, value]) => value)) };
  } catch (error) {
    return fail(`${error.message}\nSee "${NAME} --help".`, 2);
  }
}

const { answer, command, overrides, file } = readArguments();
if (answer) console.log(answer);
else
  await command
    .run(overrides, file)
    .catch((error) => fail(`${command.failure}: ${error.message || error.code}`, 1));
