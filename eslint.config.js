const js = require('@eslint/js');
const importPlugin = require('eslint-plugin-import-x');
const reactHooks = require('eslint-plugin-react-hooks');
const globals = require('globals');
const typescript = require('typescript-eslint');

const DEV_IMPORT = {regex: '^\\.{1,2}/(\\.\\./)*dev/', message: 'Only dev/ and tests import dev/.'};
const SERVER_IMPORT = {regex: '/server/(?!src/domain/)', message: 'The app imports only server/src/domain.'};

function forbidDirectories(...directories) {
  return {regex: `^(\\.\\./)+(${directories.join('|')})(/|$)`, message: 'This import points against the layer order.'};
}

function restrictImports(files, ...patterns) {
  return {files, ignores: ['**/*.test.*'], rules: {'no-restricted-imports': ['error', {patterns}]}};
}

module.exports = typescript.config(
  {ignores: ['android', 'ios', 'server/dist', 'dev/.build', 'dev/.data', 'test-results', '**/*.generated.ts']},
  js.configs.recommended,
  typescript.configs.recommended,
  {
    languageOptions: {globals: {...globals.node, ...globals.jest}},
    plugins: {'import-x': importPlugin},
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      'import-x/no-extraneous-dependencies': 'error',
      '@typescript-eslint/no-namespace': ['error', {allowDeclarations: true}],
      '@typescript-eslint/no-unused-vars': ['error', {argsIgnorePattern: '^_', ignoreRestSiblings: true}],
    },
  },
  {files: ['**/*.js', '**/*.test.*', '__tests__/**'], rules: {'@typescript-eslint/no-require-imports': 'off'}},
  // The package.json in these directories only sets the module type; their packages are the root's.
  {
    files: ['dev/**', 'e2e/**', 'integration/**', 'benchmarks/**'],
    rules: {'import-x/no-extraneous-dependencies': ['error', {packageDir: __dirname}]},
  },
  {files: ['src/**', 'server/src/**', 'App.tsx'], rules: {'no-console': 'error'}},
  {
    files: ['src/**', 'App.tsx', 'dev/**/*.tsx'],
    plugins: {'react-hooks': reactHooks},
    rules: {'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error'},
  },
  restrictImports(['index.js', 'App.tsx', 'src/**'], DEV_IMPORT, SERVER_IMPORT),
  restrictImports(['src/features/**'], DEV_IMPORT, SERVER_IMPORT, forbidDirectories('screens', 'navigation')),
  restrictImports(
    ['src/{sync,services,components,theme,device}/**'],
    DEV_IMPORT,
    SERVER_IMPORT,
    forbidDirectories('screens', 'navigation', 'features'),
  ),
  restrictImports(['server/src/**'], DEV_IMPORT),
  restrictImports(
    ['server/src/domain/**'],
    DEV_IMPORT,
    {regex: '^node:'},
    forbidDirectories('modules', 'http', 'database', 'feed'),
  ),
  restrictImports(['server/src/modules/*/queries.ts'], DEV_IMPORT, {regex: '/(service|routes)\\.ts$'}),
  restrictImports(['server/src/modules/*/service.ts'], DEV_IMPORT, {regex: '/routes\\.ts$'}),
);
