/**
 * Expo's bundler settings, but in a browser a module runs when it is first used, so that a start pays only for its first
 * screen. A module that must run before the first render is called from services/device/launch.web.js.
 */
const { mkdirSync, readdirSync, writeFileSync } = require('node:fs');
const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const RULES = path.join(__dirname, '../rules');
const NAMED_RULES = path.join(__dirname, '.expo/rules.js');

const isIndex = (file) => file.startsWith(RULES + path.sep) && path.basename(file) === 'index.js';

/** `export *` runs all that it names at once, every schema included. So this index names each rule and its file. */
function writeNamedRules() {
  const all = require(path.join(RULES, 'index.js'));
  const files = readdirSync(RULES, { recursive: true })
    .filter((file) => file.endsWith('.js') && path.dirname(file) !== '.' && !file.startsWith('test'))
    .map((file) => path.join(RULES, file))
    .sort((a, b) => isIndex(a) - isIndex(b) || a.localeCompare(b));
  const lines = Object.keys(all).map((name) => {
    const home = files.find((file) => require(file)[name] === all[name]);
    return `export { ${name} } from ${JSON.stringify(path.relative(path.dirname(NAMED_RULES), home))};\n`;
  });
  mkdirSync(path.dirname(NAMED_RULES), { recursive: true });
  writeFileSync(NAMED_RULES, lines.join(''));
}

writeNamedRules();

const config = getDefaultConfig(__dirname);

config.transformer.getTransformOptions = async (_entries, { platform }) => ({
  transform: { experimentalImportSupport: true, inlineRequires: platform === 'web' },
});

config.resolver.resolveRequest = (context, name, platform) => {
  const found = context.resolveRequest(context, name, platform);
  // While developing, the rules change under a running bundler.
  const isWebBuild = platform === 'web' && !context.dev;
  return isWebBuild && context.originModulePath !== NAMED_RULES && isIndex(found.filePath ?? '')
    ? { type: 'sourceFile', filePath: NAMED_RULES }
    : found;
};

module.exports = config;
