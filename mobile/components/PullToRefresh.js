/** A scroll view's `refreshControl`. It spins for the user's own pull, not for refreshes in the background. */
import { useState } from 'react';
import { RefreshControl } from './RefreshControl';

export function PullToRefresh({ onRefresh, ...props }) {
  const [refreshing, setRefreshing] = useState(false);
  async function refresh() {
    setRefreshing(true);
    await onRefresh();
    setRefreshing(false);
  }
  return <RefreshControl refreshing={refreshing} onRefresh={refresh} {...props} />;
}
