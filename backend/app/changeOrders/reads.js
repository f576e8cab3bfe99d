/** Change orders as they are answered. */
import { CHANGE_ORDER } from '#rules';

import { findWithFiles, listWithFiles } from '../books/attached.js';

export const readChangeOrder = (call, id) => findWithFiles(call, CHANGE_ORDER, id);

export const listChangeOrders = (call) => listWithFiles(call, CHANGE_ORDER);
