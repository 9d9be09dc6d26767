// Builds the preview in production mode into dev/.build/preview, for browser tests, screenshots and benchmarks.
const {execFileSync} = require('node:child_process');
const fs = require('node:fs');

const OUTPUT_DIRECTORY = 'dev/.build/preview';

function runCommand(command, environment = {}) {
  execFileSync('npx', command.split(' '), {
    stdio: 'inherit',
    env: {...process.env, ...environment},
  });
}

fs.mkdirSync(OUTPUT_DIRECTORY, {recursive: true});
runCommand(
  'react-native bundle --config dev/metro.config.js --platform web --dev false --minify false --entry-file dev/index.tsx ' +
    `--bundle-output ${OUTPUT_DIRECTORY}/index.js`,
  {NODE_ENV: 'production'},
);
// A production bundle holds no CSS.
runCommand(`tailwindcss --input global.css --output ${OUTPUT_DIRECTORY}/index.css`, {NATIVEWIND_OS: 'web'});
