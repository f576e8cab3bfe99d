/** The feed of notifications, and the number of them that are unread. */
import { useQuery } from '@tanstack/react-query';
import { useSession } from '@/context/session';
import { FEED_PATH, feedHeadQuery } from '@/services/push/feed';
import { usePages } from '../reads';

export const useFeed = () => usePages(FEED_PATH);

export const useUnreadCount = () => useQuery(feedHeadQuery(useSession().api)).data?.unread ?? 0;
