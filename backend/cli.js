#!/usr/bin/env node
/** The `construction-site-tracking` command. */
import { existsSync } from 'node:fs';
import { parseArgs } from 'node:util';

import { readSettings } from './app/settings.js';
import { VERSION } from './app/version.js';

const NAME = 'construction-site-tracking';

const HELP = `Usage: ${NAME} [command] [options]

Commands:
  serve                   Serve the API and the web app (the default)
  demo                    Serve a made-up firm from ./demo-data, and print a sign-in for each role
  backup FILE             Write all records and uploads to FILE; the server may keep running
  restore FILE            Load a backup in place of a missing, empty or damaged database, and end all sign-ins
    --keep-sign-ins         For moving a server: nobody has to sign in again
  restore-uploads [FILE]  Bring back lost uploads from the daily backups, and from FILE; the records stay
    --forget-lost           Go on without those that no backup has
  reset-password EMAIL    Print a new password for that account, and end its sign-ins

Options:
  --data-dir DIR  The SQLite file and the uploads (DATA_DIR, ./data)
  --host HOST     The address to listen on (HOST, 127.0.0.1)
  --port PORT     The port to listen on (PORT, 4000)
  -h, --help      Show this help
  -v, --version   Show the version

These settings, and DATABASE_URL, BACKUP_DIR, SMTP_URL and the others in .env.example, are read from the
environment and then from ./.env. The demo takes only the options, HOST and PORT.`;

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

const FILE = 'the name of one file';
const backupCommands = () => import('./backup/commands.js');

// Each command loads its own code, so that --help is instant. `argument` describes the one that it takes, if any.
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
      await runDemo(readSettings({ ...address, DATA_DIR: 'demo-data', NEW_COMPANIES: 'open', ...overrides }));
    },
  },
  backup: {
    failure: 'No backup was made',
    argument: FILE,
    run: async (overrides, file) => (await backupCommands()).backupCommand(serverSettings(overrides), file),
  },
  restore: {
    failure: 'Nothing was restored',
    argument: FILE,
    flag: 'keep-sign-ins',
    run: async (overrides, file, keepSignIns) =>
      (await backupCommands()).restoreCommand(serverSettings(overrides), file, { keepSignIns }),
  },
  'restore-uploads': {
    failure: 'The uploads could not be restored',
    argument: FILE,
    isArgumentOptional: true,
    flag: 'forget-lost',
    run: async (overrides, file, forgetLost) =>
      (await backupCommands()).restoreUploadsCommand(serverSettings(overrides), file, { forgetLost }),
  },
  'reset-password': {
    failure: 'No password was changed',
    argument: 'one email address',
    async run(overrides, address) {
      const { resetPassword } = await import('./app/account/resetPassword.js');
      const { withCurrentRecords } = await import('./backup/tables.js');
      const reset = (db) => resetPassword(db, address);
      const { email, password } = await withCurrentRecords(serverSettings(overrides), reset);
      console.log(`${email} is signed out everywhere. Its new password: ${password}`);
    },
  },
};

const FLAGS = Object.values(COMMANDS).flatMap(({ flag }) => flag ?? []);

function fail(message, status) {
  console.error(message);
  process.exit(status);
}

function readArguments() {
  try {
    const options = { ...OPTIONS, ...Object.fromEntries(FLAGS.map((flag) => [flag, { type: 'boolean' }])) };
    const { values, positionals } = parseArgs({ options, allowPositionals: true });
    if (values.help || values.version) return { answer: values.help ? HELP : VERSION };

    const [name = 'serve', ...given] = positionals;
    if (!Object.hasOwn(COMMANDS, name)) throw new Error(`There is no command "${name}".`);
    const command = COMMANDS[name];
    const most = command.argument ? 1 : 0;
    if (given.length > most || (given.length < most && !command.isArgumentOptional)) {
      throw new Error(`"${name}" takes ${command.argument ?? 'only options'}.`);
    }
    const stray = FLAGS.find((flag) => values[flag] && flag !== command.flag);
    if (stray) throw new Error(`"${name}" does not take --${stray}.`);

    const settings = Object.entries({ DATA_DIR: values['data-dir'], HOST: values.host, PORT: values.port });
    const overrides = Object.fromEntries(settings.filter(([, value]) => value));
    return { command, overrides, argument: given[0], isFlagSet: Boolean(values[command.flag]) };
  } catch (error) {
    return fail(`${error.message}\nSee "${NAME} --help".`, 2);
  }
}

const { answer, command, overrides, argument, isFlagSet } = readArguments();
if (answer) console.log(answer);
else
  await command
    .run(overrides, argument, isFlagSet)
    .catch((error) => fail(`${command.failure}: ${error.message || error.code}`, 1));
