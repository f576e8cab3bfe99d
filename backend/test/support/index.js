/** What tests of any part need from the server. */
export * from './client.js';
export * from './faults.js';
export * from './files.js';
export * from './firm.js';
export * from './mail.js';
export * from './standIn.js';
