/** Runs the stand-in as a process. Its first line of output is `{ url, dataDir }`; it stops when told to. */
import { startStandIn } from './standIn.js';

const { url, dataDir, close } = await startStandIn({ logStream: process.stderr });
for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, close);
console.log(JSON.stringify({ url, dataDir }));
