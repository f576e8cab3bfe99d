import { expect, test } from '@jest/globals';
import { readServerAddress } from '../services/serverAddress.js';

const RELEASE = { allowsHttp: false };

test.each([
  ['sites.example.com', 'https://sites.example.com'],
  [' HTTPS://Sites.Example.com/ ', 'https://sites.example.com'],
  ['sites.example.com:8443', 'https://sites.example.com:8443'],
  ['https://sites.example.com/app/projects?x=1#y', 'https://sites.example.com'],
])('%j is the server %s', (typed, server) => {
  expect(readServerAddress(typed, RELEASE)).toEqual({ server });
});

test.each(['', 'my firm', 'ana@example.com', 'ftp://example.com', 'javascript:alert(1)', 'https://'])(
  '%j is no address',
  (typed) => {
    expect(readServerAddress(typed, RELEASE)).toEqual({ error: 'server_invalid' });
  },
);

test('plain HTTP is for developers’ builds only', () => {
  const server = 'http://sites.example.com:4000';
  expect(readServerAddress(server, RELEASE)).toEqual({ error: 'server_not_https' });
  expect(readServerAddress(server, { allowsHttp: true })).toEqual({ server });
});
