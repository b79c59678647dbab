const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { require: requireTypeScript } = require('tsx/cjs/api');

const { withPdfRoute } = requireTypeScript('./server/pdf-route.ts', __filename);

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.dirname(__dirname)];
// Test output and generated books would otherwise set off a refresh each time they are written.
config.resolver.blockList.push(/[\\/](test-results|\.cache[\\/](books|bench-[^\\/]*))[\\/]/);
config.resolver.assetExts.push('wasm');
config.server.enhanceMiddleware = withPdfRoute;

module.exports = config;
