const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const REPOSITORY_ROOT = path.dirname(__dirname);
const PYTHON_ENVIRONMENT_PATTERN = /[\\/]\.venv[\\/]/;

/** The Metro config of one entry point: the repository root, `dev/` or `site/`. */
module.exports = function createMetroConfig(projectRoot, transformerOverrides = {}) {
  const config = getDefaultConfig(projectRoot);
  // Applied first, because NativeWind wraps `getTransformOptions` to compile the styles.
  Object.assign(config.transformer, transformerOverrides);
  config.watchFolders = [REPOSITORY_ROOT];
  // Web bundles inline the app config, which Metro's cache key does not cover.
  config.cacheVersion = `${projectRoot}:${process.env.API_PORT ?? ''}`;
  config.resolver.blockList = [config.resolver.blockList, PYTHON_ENVIRONMENT_PATTERN].flat();

  return withNativeWind(config, {
    input: path.join(REPOSITORY_ROOT, 'global.css'),
    configPath: path.join(REPOSITORY_ROOT, 'tailwind.config.ts'),
    // The native default of 14 would draw everything smaller than the browser does.
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  });
};
