const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

// Every layer may also import the domain, config/ and utils/.
const ALLOWED_LAYER_IMPORTS = {
  navigation: ['screens', 'components', 'hooks', 'theme'],
  screens: ['components', 'hooks', 'theme'],
  components: ['hooks', 'theme'],
  hooks: ['services', 'store', 'api', 'theme'],
  services: ['store', 'api'],
  store: [],
  api: [],
  theme: [],
};
const LAYERS = Object.keys(ALLOWED_LAYER_IMPORTS);

const NO_DEV_CODE = { regex: '^\\..*/(dev|test|bench)/', message: 'The product never imports development code.' };
const NO_FIREBASE = { regex: '^@?firebase', message: 'Only src/api and functions/src import Firebase.' };
const NO_REACT = { regex: '^(react|expo)', message: 'The domain is plain JavaScript.' };
const NO_BARRELS = { regex: '^(lucide-react-native|date-fns)$', message: 'Import one icon or function at a time.' };

const NO_RAW_TEXT = {
  selector:
    'JSXElement[openingElement.name.name!=/Text$/] > :matches(JSXText[value=/\\S/], JSXExpressionContainer[expression.type=/Literal$/])',
  message: 'Text outside a text component works in a browser, but is an error on a phone.',
};

const restrictImports = (files, patterns) => ({
  files,
  rules: { 'no-restricted-imports': ['error', { patterns: [NO_DEV_CODE, NO_BARRELS, ...patterns] }] },
});

const restrictLayer = (layer) => {
  const forbiddenLayers = LAYERS.filter((other) => other !== layer && !ALLOWED_LAYER_IMPORTS[layer]?.includes(other));
  const layerPattern = {
    regex: `^(\\.\\./)+(${forbiddenLayers.join('|')})/`,
    message: `${layer}/ may not import this layer.`,
  };
  return restrictImports([`src/${layer}/**`], layer === 'api' ? [layerPattern] : [layerPattern, NO_FIREBASE]);
};

module.exports = defineConfig([
  globalIgnores(['dist', 'assets/map', '**/.cache', '**/.expo']),
  expoConfig,
  {
    languageOptions: { ecmaVersion: 'latest' },
    rules: {
      eqeqeq: 'error',
      'prefer-const': 'error',
      'no-restricted-syntax': ['error', NO_RAW_TEXT],
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'import/order': ['error', { alphabetize: { order: 'asc', caseInsensitive: true }, 'newlines-between': 'never' }],
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.mjs', '**/*.config.js', 'plugins/**', 'functions/**', 'test/**'],
    languageOptions: { globals: globals.node },
  },
  // Playwright reads a fixture's dependencies from its first parameter, which may be an empty pattern.
  { files: ['test/e2e/**'], rules: { 'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }] } },
  { files: ['test/app/**'], languageOptions: { globals: globals.jest } },
  restrictImports(['index.js', 'App.js', 'mapPage/**', 'functions/**'], []),
  ...[...LAYERS, 'config', 'utils'].map(restrictLayer),
  restrictImports(['functions/domain/**'], [NO_FIREBASE, NO_REACT]),
  {
    files: ['functions/domain/**'],
    rules: {
      'no-restricted-properties': [
        'error',
        { object: 'Date', property: 'now', message: 'The domain takes the time as a parameter.' },
        { object: 'Math', property: 'random', message: 'The domain is deterministic.' },
      ],
    },
  },
]);
