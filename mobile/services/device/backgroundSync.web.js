/** A browser sends only while one of the app's tabs is open, so there is nothing to schedule. */
export const scheduleBackgroundSync = () => {};
