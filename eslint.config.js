import js from '@eslint/js';
import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const WORKSPACES = ['contract', 'mobile', 'server', 'tracker'];
const TESTS = ['**/*.test.{ts,tsx}', '**/test/**', 'e2e/**'];
/** A value from the contract's index brings every schema with it. */
const ONLY_TYPES_OF_CONTRACT = {
  tracker: 'A value import bloats the tracker.',
  mobile: 'Take constants from @/generated/constants, and functions from @clickweir/contract/light.',
};

/** Imports point one way: a workspace may use the contract, and never a sibling or the tooling. */
function importDirection(workspace) {
  const siblings = WORKSPACES.filter((name) => name !== workspace && name !== 'contract');
  const folders = [...siblings, 'contract', 'dev', 'e2e', 'bench', 'test'];
  const patterns = [
    { group: siblings.map((name) => `@clickweir/${name}`), message: 'Share code through @clickweir/contract.' },
    {
      regex: `^(@/|(\\.\\./)+)(${folders.join('|')})(/|$)`,
      message: 'Product code imports only its own workspace and @clickweir/contract.',
    },
  ];
  const message = ONLY_TYPES_OF_CONTRACT[workspace];
  const paths = message ? [{ name: '@clickweir/contract', allowTypeImports: true, message }] : [];
  return {
    files: [`${workspace}/**/*.{ts,tsx}`],
    ignores: [...TESTS, 'mobile/scripts/**'],
    rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns, paths }] },
  };
}

export default defineConfig(
  globalIgnores([
    '**/dist',
    '**/dist-native',
    '**/.expo',
    'mobile/generated',
    '**/expo-env.d.ts',
    'test-results',
    'playwright-report',
  ]),
  js.configs.recommended,
  { languageOptions: { globals: globals.node } },
  {
    files: ['mobile/**'],
    extends: [expo],
    languageOptions: { globals: globals.jest },
    // tsc already resolves every import, and does it faster.
    rules: Object.fromEntries(
      ['no-unresolved', 'namespace', 'default', 'named', 'no-named-as-default', 'no-named-as-default-member'].map(
        (rule) => [`import/${rule}`, 'off'],
      ),
    ),
  },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [tseslint.configs.strict],
    rules: {
      eqeqeq: ['error', 'smart'],
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: TESTS,
    rules: {
      '@typescript-eslint/explicit-function-return-type': 'off',
      '@typescript-eslint/no-non-null-assertion': 'off',
    },
  },
  WORKSPACES.map(importDirection),
);
