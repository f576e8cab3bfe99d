/** The device's own calendar decides what "today" is. */
import { localDay } from '#rules';

export const today = () => localDay(new Date());
