const {getDefaultConfig} = require('expo/metro-config');
const {withNativeWind} = require('nativewind/metro');

const config = getDefaultConfig(__dirname);
// The app imports server/src/domain, whose dependencies must resolve to the app's copies.
config.resolver.blockList = [
  config.resolver.blockList,
  new RegExp(`^${__dirname}/(server/node_modules|server/dist|dev/\\.build|dev/\\.data|screenshots|test-results)/`),
].flat();

module.exports = withNativeWind(config, {input: './global.css', inlineRem: 16, disableTypeScriptGeneration: true});
