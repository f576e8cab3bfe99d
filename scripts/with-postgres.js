/** Runs a command with TEST_DATABASE_URL naming a throwaway PostgreSQL cluster, and then removes it. */
import { spawnSync } from 'node:child_process';

import { startCluster } from './postgresCluster.js';

const [command, ...args] = process.argv.slice(2);

// Ctrl-C ends the command, and this process stays to stop the cluster.
process.on('SIGINT', () => {});
const { url, remove } = await startCluster();
const env = { ...process.env, TEST_DATABASE_URL: url };
process.exitCode = spawnSync(command, args, { env, stdio: 'inherit' }).status ?? 1;
remove();
