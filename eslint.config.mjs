import expoConfig from 'eslint-config-expo/flat.js';
import prettierConfig from 'eslint-config-prettier';
import { defineConfig, globalIgnores } from 'eslint/config';
import { configs as typescriptConfigs } from 'typescript-eslint';

// A layer may import only from the layers after it.
const LAYERS = ['app', 'components', 'hooks', 'stores', 'services'];
const TEST_FILES = ['__tests__/**', 'e2e/**'];

function restrictImports(files, upperLayers) {
  const patterns = [
    { regex: '(^|/)(dev|__tests__)/', message: 'Production code must work with dev/ deleted.' },
    ...upperLayers.map((layer) => ({
      regex: `^@/${layer}/`,
      message: `Dependencies point one way: ${LAYERS.join(' → ')}.`,
    })),
  ];
  return { files, rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

export default defineConfig(
  globalIgnores(['build', 'screenshots', 'test-results', '**/.expo', '**/*.gen.ts']),
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescriptConfigs.strict],
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      'import/order': [
        'error',
        {
          groups: [['builtin', 'external'], 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'always',
        },
      ],
      // The compiler checks these.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    languageOptions: { parserOptions: { project: './tsconfig.json' } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  restrictImports(['index.ts', 'constants/**', 'i18n/**'], []),
  LAYERS.map((layer, index) => restrictImports([`${layer}/**`], LAYERS.slice(0, index))),
  prettierConfig,
);
