const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const LOWER_LAYERS = ['ui', 'api', 'auth', 'offline', 'i18n', 'services', 'theme'];

function restrictImports(files, forbiddenLayers) {
  const patterns = [
    { group: ['**/dev/**'], message: 'src/ must build with dev/ deleted.' },
    ...forbiddenLayers.map((layer) => ({
      group: [`@/${layer}`, `@/${layer}/**`, `../**/${layer}/**`],
      message: `Imports point from navigation to features to lower layers; ${layer} is not below this file.`,
    })),
  ];
  const paths = [
    {
      name: 'lucide-react-native',
      allowTypeImports: true,
      message: 'Import lucide-react-native/icons/<name>; the root adds 2.65 MB.',
    },
  ];
  return { files, rules: { 'no-restricted-imports': ['error', { patterns, paths }] } };
}

module.exports = defineConfig([
  { ignores: ['**/dist', '**/.expo', 'server', 'test-results', 'src/api/schema.d.ts'] },
  expoConfig,
  {
    rules: {
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', 'parent', ['sibling', 'index']],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      // tsc reports these, and faster.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
    settings: { 'import/internal-regex': '^@/' },
  },
  { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['src/**'],
    rules: {
      'no-restricted-globals': ['error', 'window', 'document', 'localStorage', 'navigator'],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            ':matches(JSXFragment, JSXElement[openingElement.name.name!="Text"]) > JSXExpressionContainer > Literal',
          message: 'A string outside <Text> is an error on a phone, although the web accepts it.',
        },
      ],
    },
  },
  restrictImports(['src/**', 'index.ts'], []),
  restrictImports(['src/features/**'], ['navigation']),
  restrictImports(
    LOWER_LAYERS.map((layer) => `src/${layer}/**`),
    ['navigation', 'features'],
  ),
  restrictImports(['src/ui/**'], ['navigation', 'features', 'api', 'auth', 'offline']),
  restrictImports(
    ['src/theme/**'],
    ['navigation', 'features', 'api', 'auth', 'offline', 'ui', 'i18n', 'services'],
  ),
]);
