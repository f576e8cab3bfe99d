/** Every formula, limit and permission, shared by the app and the server. No I/O and no clock. */
export * from './books/index.js';
export * from './imports/index.js';
export * from './kinds/index.js';
export * from './costs/index.js';
export * from './outlook/index.js';
export * from './records/index.js';
export * from './text/index.js';
