/** The newest notifications with the number unread: one read, shared by the badge and the push channel. */
import { oneQuery } from '../cache/queries';

export const FEED_PATH = '/notifications';

const NEWEST = { limit: 20 };

export const feedHeadQuery = (api, options) => oneQuery(api, FEED_PATH, NEWEST, options);
