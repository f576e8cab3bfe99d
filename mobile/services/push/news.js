/** Tells which notifications this device has not seen before. It remembers across restarts, for each user. */
import { preferences } from '../device/preferences';

/** `items` is the head of the feed, newest first. Gives the new and unread ones, oldest first. */
export async function takeNews(userId, items) {
  const key = `notified.${userId}`;
  const seen = JSON.parse(await preferences.read(key));
  // A worker taken off a project loses its notifications, and older ones move up: `since` keeps those old.
  const isNew = ({ id, createdAt }) => !seen.ids.includes(id) && createdAt >= seen.since;
  if (seen && !items.some(isNew)) return [];

  const head = { ids: items.map(({ id }) => id), since: items.at(-1)?.createdAt ?? '' };
  await preferences.write(key, JSON.stringify(head));
  // What waits at the first sign-in on a device is history, and the badge tells of it.
  return seen ? items.filter((item) => isNew(item) && !item.readAt).reverse() : [];
}
