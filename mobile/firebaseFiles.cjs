/** Firebase's settings for this app. Crash reports are built in only when both files are in this folder. */
const { existsSync } = require('node:fs');

const android = './google-services.json';
const ios = './GoogleService-Info.plist';

module.exports = {
  android,
  ios,
  arePresent: [android, ios].every((file) => existsSync(`${__dirname}/${file}`)),
};
