// Usage: node scripts/checkBundleSources.js <source map>
// Fails if a release bundle holds development code, or if the app's own code calls an API that Hermes lacks.
const {readFileSync} = require('node:fs');

const DEVELOPMENT_SOURCE =
  /^\/(dev|e2e|scripts|__tests__)\/|^\/server\/(?!src\/domain\/)|^\/node_modules\/(react-native-web|react-dom|idb-keyval)\//;
const API_MISSING_IN_HERMES =
  /\.toSorted\(|\b(Object|Map)\.groupBy\(|\bIntl\.(RelativeTimeFormat|ListFormat|DisplayNames|Segmenter)\b|\bcrypto\.(randomUUID|subtle)\b/;

const {sources, sourcesContent} = JSON.parse(readFileSync(process.argv[2], 'utf8'));
const errors = sources.includes('/index.js') ? [] : ['The source map has no /index.js, so its path format has changed'];

sources.forEach((source, index) => {
  if (DEVELOPMENT_SOURCE.test(source)) {
    errors.push(`${source} is development code`);
  }
  const missingApi = !source.includes('/node_modules/') && API_MISSING_IN_HERMES.exec(sourcesContent[index]);
  if (missingApi) {
    errors.push(`${source} uses ${missingApi[0]}, which Hermes lacks`);
  }
});

errors.forEach(error => console.error(error));
process.exitCode = errors.length > 0 ? 1 : 0;
