/** Serves the app to a browser through react-native-web. */
const { readFileSync } = require('node:fs');
const path = require('node:path');
const { mergeConfig } = require('@react-native/metro-config');

const phoneConfig = require('../metro.config');

function mapToReactNativeWeb(moduleName) {
  return moduleName === 'react-native/Libraries/Image/AssetRegistry'
    ? 'react-native-web/dist/modules/AssetRegistry'
    : moduleName.replace(/^react-native(?=$|\/)/, 'react-native-web');
}

function resolveRequest(context, moduleName, platform) {
  const browserContext = {
    ...context,
    mainFields: ['browser', 'module', 'main'],
    preferNativePlatform: false,
    unstable_conditionNames: [],
  };
  return context.resolveRequest(
    browserContext,
    mapToReactNativeWeb(moduleName),
    platform,
  );
}

function enhanceMiddleware(middleware) {
  return (request, response, next) => {
    if (!request.headers.accept?.startsWith('text/html')) {
      return middleware(request, response, next);
    }
    response.setHeader('content-type', 'text/html');
    return response.end(readFileSync(path.join(__dirname, 'index.html')));
  };
}

module.exports = mergeConfig(phoneConfig, {
  resolver: { platforms: ['web'], resolveRequest },
  server: { enhanceMiddleware },
});
