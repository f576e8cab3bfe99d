/** What a record may hold, who may touch it, and the words for refusing it. */
export * from './accountSchemas.js';
export * from './dayRange.js';
export * from './declare.js';
export * from './deviceKey.js';
export * from './edits.js';
export * from './errorCodes.js';
export * from './inviteLink.js';
export * from './choices.js';
export * from './limits.js';
export * from './permissions.js';
export * from './searchKey.js';
export * from './teamSchemas.js';
export * from './validate.js';
export * as fieldTypes from './types.js';
export * as fieldRules from './fieldRules.js';
