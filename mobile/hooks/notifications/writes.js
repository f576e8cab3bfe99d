/** Marking notifications read. */
import { FEED_PATH } from '@/services/push/feed';

export const NOTIFICATIONS = { path: FEED_PATH, refreshes: [] };
