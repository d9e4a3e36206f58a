import js from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TESTS = ['**/*.{test,spec}.{ts,tsx}', '**/{test,__tests__,__mocks__}/**', 'e2e/**'];

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', 'data/', 'out/', '**/test-results/', '**/.venv/', 'app/{ios,android}/']),
  js.configs.recommended,
  typescript.configs.recommended,
  {
    languageOptions: { globals: { ...globals.node, ...globals.browser, ...globals.jest } },
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: { '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }] },
  },
  {
    files: ['app/**'],
    extends: [reactHooks.configs.flat.recommended],
    // Metro finds assets through require(), and jest.mock() factories cannot import.
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
);
