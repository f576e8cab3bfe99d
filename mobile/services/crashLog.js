/** Crash reports. They say where in the code an error arose and for which user id, and nothing else. */
import { openCrashReporter } from './device/crashReporter';

const STACK_FRAME = /^\s+at /;
const IDENTIFIER = /^[\w.:-]{1,48}$/;

let reporter;

const identifier = (value) => (typeof value === 'string' && IDENTIFIER.test(value) ? value : null);

/**
 * The error's kind, code and call stack. Its message is left behind, as engines and libraries quote the value
 * that they choked on, and that may be someone's notes.
 */
function anonymous(error) {
  const kind = [identifier(error?.name) ?? 'Error', identifier(error?.code)].filter(Boolean).join(' ');
  const frames = String(error?.stack ?? '')
    .replace(error?.message ? `: ${error.message}` : '', '')
    .split('\n')
    .filter((line) => STACK_FRAME.test(line));
  return Object.assign(new Error(kind), { stack: [`Error: ${kind}`, ...frames].join('\n') });
}

/** Reporting a failure must never cause another. Opens the reporter on first use, as a background task needs. */
async function quietly(send) {
  try {
    if (reporter === undefined) {
      reporter = null;
      reporter = openCrashReporter(anonymous);
    }
    if (reporter) await send?.(reporter);
  } catch {
    // Not configured or not reachable: the report is dropped.
  }
}

/** From here on, unhandled errors are reported. */
export const startCrashLog = () => quietly();

/** Pass null on signing out. */
export const setCrashUser = (id) => quietly((open) => open.setUser(id ?? ''));

/** Reports an error that the app survived. `context` is a fixed word for the place, such as 'sync'. */
export const recordError = (error, context) =>
  quietly((open) => open.record(error, identifier(context) ?? 'app'));
