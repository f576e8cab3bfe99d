/** The server's whole suite, with the tests in `*.postgres.js` that only PostgreSQL can run. */
import base from '../jest.config.js';

export default { ...base, roots: ['.'], testRegex: '\\.(test|postgres)\\.js$' };
