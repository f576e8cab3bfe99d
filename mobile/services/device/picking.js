/** The steps that photos and attachments share, from an open picker to files that are ready to upload. */

/**
 * `choosing` comes from the picker, and `prepare(picked)` makes one file ready, or rejects. Never rejects itself:
 * resolves to `{ ready, unreadable, overLimit, cameraDenied }`, the middle two being counts.
 */
export async function prepareChoice(choosing, { limit, onChosen }, prepare) {
  const { chosen, cameraDenied = false, failed } = await choosing.catch(() => ({ chosen: [], failed: true }));
  if (chosen.length > 0) onChosen?.();
  const taken = chosen.slice(0, limit);
  const ready = [];
  let unreadable = failed ? 1 : 0;
  // One at a time: ten decoded camera pictures at once would not fit in a cheap phone's memory.
  for (const picked of taken) {
    try {
      ready.push(await prepare(picked));
    } catch {
      unreadable += 1;
    }
  }
  return { ready, unreadable, overLimit: chosen.length - taken.length, cameraDenied };
}
