/** Brings a form's first red field into view. FormScroller does the scrolling. */
import { createStore } from './store';

const requests = createStore(null);

export const onFirstErrorWanted = requests.subscribe;

/** Call it when a form has been refused, along with setting its errors. */
export const showFirstError = () => requests.set(null);
