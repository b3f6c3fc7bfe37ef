import expo from 'eslint-config-expo/flat.js'
import { defineConfig, globalIgnores } from 'eslint/config'
import { configs as typescript } from 'typescript-eslint'

export default defineConfig(
  globalIgnores(['**/{dist,.expo}/', 'dev/{.build,.data}/', 'test-results/', 'playwright-report/']),
  expo,
  { linterOptions: { reportUnusedDisableDirectives: 'error' } },
  {
    files: ['**/*.{ts,tsx,mts}'],
    extends: [typescript.recommended],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      // The compiler checks these, and the plugin would parse every imported library to repeat it.
      'import/default': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{js,cjs}'],
    languageOptions: { sourceType: 'commonjs', globals: { __dirname: 'readonly' } },
  },
)
