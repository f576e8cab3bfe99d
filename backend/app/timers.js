/** Work that the server does of its own accord, from when it is ready until it closes. */
import { setTimeout as sleep } from 'node:timers/promises';

/** Runs `task(signal)` after `firstMs`, and again `everyMs` after each run ends. A failure is logged. */
export function repeat(app, { everyMs, firstMs = everyMs }, task) {
  const stopping = new AbortController();
  const { signal } = stopping;
  const logError = (error) => signal.aborted || app.log.error({ err: error });

  async function keepRunning() {
    for (let wait = firstMs; ; wait = everyMs) {
      await sleep(wait, null, { signal, ref: false });
      await task(signal).catch(logError);
    }
  }

  app.addHook('onReady', async () => {
    keepRunning().catch(logError);
  });
  app.addHook('preClose', async () => stopping.abort());
}
