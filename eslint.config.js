const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const tseslint = require('typescript-eslint');

/** A layer imports only from the layers after it. */
const LAYERS = [
  'app',
  'screens',
  'components',
  'hooks',
  'store',
  'services',
  'format',
  'domain',
  'theme',
];

const BARREL_IMPORTS = ['lucide-react-native', 'date-fns', '@expo-google-fonts/figtree'].map(
  (name) => ({
    name,
    allowTypeImports: true,
    message: 'Import the subpath: the package root bundles the whole library.',
  }),
);

function restrictImports(directory, patterns) {
  return {
    files: [`src/${directory}/**`],
    rules: { 'no-restricted-imports': ['error', { paths: BARREL_IMPORTS, patterns }] },
  };
}

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: `src/${layer}`,
  from: ['src/AppRoot.tsx', ...LAYERS.slice(0, index + 1).map((name) => `src/${name}`)],
}));

module.exports = defineConfig(
  globalIgnores(['android', 'ios', 'build', '.expo', '.stryker-tmp']),
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: true }, 'import/internal-regex': '^@/' },
    rules: {
      'no-nested-ternary': 'error',
      'import/order': [
        'error',
        {
          groups: [['builtin', 'external'], 'internal', ['parent', 'sibling']],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    extends: [tseslint.configs.strictTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNullish: false }],
      'import/no-restricted-paths': [
        'error',
        { zones: [...layerZones, { target: 'src', from: ['test', 'e2e', 'bench'] }] },
      ],
      'no-restricted-imports': ['error', { paths: BARREL_IMPORTS }],
    },
  },
  restrictImports('domain', [
    { regex: '^(react|expo|@expo|@react|@/)', message: 'The domain is plain TypeScript.' },
  ]),
  restrictImports('components/ui', [
    { regex: '^@/(?!theme/)|/(clinical|layout)/', message: 'UI components import only the theme.' },
  ]),
  restrictImports('screens', [
    {
      regex: '^@/screens/|\\.\\./[A-Z]\\w+/',
      caseSensitive: true,
      message: 'No screen imports another.',
    },
  ]),
);
