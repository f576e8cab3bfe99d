/** What the backtest and the replay share as commands: one file argument, plain errors and aligned tables. */
import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { InputError, readProjects } from './readProjects.js';

/** npm runs a script in the package's folder; a path means what it meant where the user typed it. */
export const typedPath = (path) => resolve(process.env.INIT_CWD ?? '.', path);

export async function runOnProjects({ usage, options = {} }, run) {
  try {
    const { values, positionals } = parseArgs({
      options: { ...options, help: { type: 'boolean', short: 'h' } },
      allowPositionals: true,
    });
    if (values.help) return console.log(usage);
    if (positionals.length !== 1) throw new InputError(usage);
    await run(await readProjects(typedPath(positionals[0])), values);
  } catch (error) {
    if (!(error instanceof InputError || error.code?.startsWith?.('ERR_PARSE_ARGS'))) throw error;
    console.error(error.message);
    process.exitCode = 1;
  }
}

/** Prints rows of text, the first column to the left and the others to the right. */
export function printTable(rows) {
  const widths = rows[0].map((_, column) => Math.max(...rows.map((row) => row[column].length)));
  const align = (cell, column) => (column ? cell.padStart(widths[column]) : cell.padEnd(widths[column]));
  console.log(`${rows.map((row) => row.map(align).join('  ').trimEnd()).join('\n')}\n`);
}
