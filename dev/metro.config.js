const fs = require('node:fs');
const baseConfig = require('../metro.config');
const {FONT_FILES, renderPreviewPage} = require('./previewPage');

const PREVIEW_PAGE = renderPreviewPage({
  serverUrl: `http://localhost:${process.env.PORT ?? 4000}`,
  scriptUrl: '/dev/index.bundle?platform=web&dev=true&lazy=false',
});
const resolveBase = baseConfig.resolver.resolveRequest;

/** The only mapping: the browser renders `react-native` through `react-native-web`. */
function resolveRequest(context, moduleName, platform) {
  if (platform !== 'web') {
    return resolveBase(context, moduleName, platform);
  }
  const webContext = {...context, preferNativePlatform: false, mainFields: ['browser', 'module', 'main']};
  // NativeWind's resolver supplies the compiled CSS, which a production build links as a file instead.
  const resolve = context.dev ? resolveBase : context.resolveRequest;
  return resolve(webContext, moduleName === 'react-native' ? 'react-native-web' : moduleName, platform);
}

function enhanceMiddleware(middleware, server) {
  const baseMiddleware = baseConfig.server.enhanceMiddleware(middleware, server);
  return (request, response, next) => {
    const fontFile = FONT_FILES[request.url.replace('/fonts/', '')];
    if (fontFile) {
      fs.createReadStream(fontFile).pipe(response);
    } else if (request.headers.accept?.startsWith('text/html')) {
      response.writeHead(200, {'content-type': 'text/html'}).end(PREVIEW_PAGE);
    } else {
      baseMiddleware(request, response, next);
    }
  };
}

module.exports = {
  ...baseConfig,
  resolver: {...baseConfig.resolver, platforms: [...baseConfig.resolver.platforms, 'web'], resolveRequest},
  server: {...baseConfig.server, enhanceMiddleware},
};
