const { join } = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const { trimValibot } = require('./scripts/trim-valibot');

const SOURCE = join(__dirname, 'src');
const TRIMMED_VALIBOT = join(__dirname, '.expo/valibot.js');

const config = getDefaultConfig(__dirname);

// A module runs when it is first used, so the verdict waits for no other screen.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

// Development keeps the whole library, so that a new import needs no restart.
trimValibot(SOURCE, TRIMMED_VALIBOT);
config.resolver.resolveRequest = (context, name, platform) =>
  name === 'valibot' && !context.dev && context.originModulePath.startsWith(SOURCE)
    ? { type: 'sourceFile', filePath: TRIMMED_VALIBOT }
    : context.resolveRequest(context, name, platform);

module.exports = config;
