const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

const SOURCE = './apps/mobile/src';

/** Builds an import/no-restricted-paths zone: `layer` may import none of `higherLayers`. */
function restrictLayer(layer, higherLayers) {
  return { target: `${SOURCE}/${layer}`, from: higherLayers.map((name) => `${SOURCE}/${name}`) };
}

const VIEW_LAYERS = ['screens', 'navigation', 'components'];
const REACT_LAYERS = [...VIEW_LAYERS, 'hooks', 'context'];

module.exports = defineConfig([
  globalIgnores(['**/.cache/', '**/.expo/', '**/dist/', '**/test-results/', '**/*.d.ts']),
  expoConfig,
  {
    rules: {
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
      'import/no-restricted-paths': [
        'error',
        {
          basePath: __dirname,
          zones: [
            { target: [SOURCE, './apps/mobile/index.js'], from: './apps/mobile/dev' },
            restrictLayer('domain', [...REACT_LAYERS, 'services', 'api']),
            restrictLayer('api', [...REACT_LAYERS, 'services']),
            restrictLayer('services', REACT_LAYERS),
            restrictLayer('hooks', VIEW_LAYERS),
            restrictLayer('components', ['screens', 'navigation']),
          ],
        },
      ],
    },
  },
  {
    files: ['apps/mobile/src/**'],
    rules: { 'no-console': 'error', 'no-restricted-globals': ['error', '__DEV__'] },
  },
  {
    files: ['**/*.config.js', '**/*.mjs', 'scripts/**', 'apps/mobile/{tests,plugins}/**'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
  },
]);
