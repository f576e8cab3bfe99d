/**
 * How alerts reach the app. A PushChannel has three members:
 * - `register()` resolves to the token that the server keeps on the user;
 * - `onReceive(handler)` calls it once with each notification that arrives;
 * - `onOpen(handler)` calls it with the notification whose alert was tapped, or with null for a summary.
 * The last two return a function that unsubscribes.
 *
 * This is the local version, which needs no vendor: it finds its events in the feed, so it hears of them only
 * while the app runs.
 */
import { QueryObserver } from '@tanstack/react-query';
import { recordError } from '../crashLog';
import { alerts } from '../device/alerts';
import { preferences } from '../device/preferences';
import { newId } from '../ids';
import { feedHeadQuery } from './feed';
import { takeNews } from './news';

// A socket hint reads the feed again too. The interval is for networks that let no socket through.
const POLLING = {
  refetchOnMount: 'always',
  refetchOnWindowFocus: 'always',
  refetchInterval: 60_000,
};
const MOST_SHOWN_SINGLY = 3;

async function deviceToken() {
  const token = (await preferences.read('pushToken')) ?? `local:${newId()}`;
  await preferences.write('pushToken', token);
  return token;
}

/** `words` has `channelName()`, and `describe(notification)` and `summarize()`, which give `{ title, text }`. */
export function createLocalPushChannel({ api, userId, queryClient, words }) {
  async function announce(items, handler) {
    const news = await takeNews(userId, items);
    news.forEach((notification) => handler(notification));
    const shown = news.length > MOST_SHOWN_SINGLY ? [null] : news;
    for (const notification of shown) {
      const wording = notification ? words.describe(notification) : words.summarize();
      await alerts.show(wording, { userId, notification });
    }
  }

  return {
    async register() {
      await alerts.allow(words.channelName());
      return deviceToken();
    },

    onReceive(handler) {
      let turn = Promise.resolve();
      return new QueryObserver(queryClient, feedHeadQuery(api, POLLING)).subscribe((read) => {
        if (!read.isSuccess || read.isFetching || !alerts.canBeSeen()) return;
        turn = turn
          .then(() => announce(read.data.items, handler))
          .catch((error) => recordError(error, 'push'));
      });
    },

    onOpen: (handler) => alerts.onTap((tapped) => tapped.userId === userId && handler(tapped.notification)),
  };
}
