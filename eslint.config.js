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

const LITERAL_TEXT_SELECTORS = [
  'JSXText[value=/[A-Za-z\\u0600-\\u06FF]/]',
  'JSXAttribute[name.name=/([lL]abel|[tT]itle|[mM]essage|caption|[hH]int|placeholder)$/] > Literal',
];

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
    rules: {
      'no-console': 'error',
      'no-restricted-globals': ['error', '__DEV__'],
      'no-restricted-syntax': [
        'error',
        ...LITERAL_TEXT_SELECTORS.map((selector) => ({
          selector,
          message: 'Move user-visible text to src/locales.',
        })),
      ],
    },
  },
  {
    files: ['**/*.config.js', '**/*.mjs', 'scripts/**', 'apps/mobile/{tests,plugins}/**'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
  },
]);
