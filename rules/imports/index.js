/** Bringing stages and costs in from a spreadsheet: what the preview and the import share. */
export * from './preview.js';
export * from './stages.js';
