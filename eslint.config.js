// Lint rules for all code, tests too, including the direction that imports may point.
import js from '@eslint/js'
import react from 'eslint-plugin-react'
import reactHooks from 'eslint-plugin-react-hooks'
import globals from 'globals'

/** Each folder may import only from those after it, and never from the `barred` ones. */
function layers(root, order, barred) {
  return order.map((folder, index) => {
    const above = [...order.slice(0, index), ...barred.everywhere, ...(barred[folder] ?? [])]
    const pattern = { regex: `^(\\.\\./)+(${above.join('|')})/`, message: 'Imports point down the layers, never up.' }
    return { files: [`${root}/${folder}/**`], rules: { 'no-restricted-imports': ['error', { patterns: [pattern] }] } }
  })
}

export default [
  { ignores: ['mobile/dist', 'mobile/.expo', 'mobile/android', 'mobile/ios', 'e2e/output', 'data'] },
  js.configs.recommended,
  {
    files: ['**/*.{js,jsx,cjs}'],
    rules: {
      eqeqeq: 'error',
      'prefer-const': 'error',
      'no-shadow': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
    },
  },
  { files: ['**/*.{js,cjs}'], ignores: ['mobile/src/**', 'shared/src/**'], languageOptions: { globals: globals.node } },
  { files: ['e2e/**', 'bench/**', '**/*.web.{js,jsx}'], languageOptions: { globals: globals.browser } },
  {
    files: ['mobile/**/*.{js,jsx}'],
    plugins: { react, 'react-hooks': reactHooks },
    languageOptions: {
      parserOptions: { ecmaFeatures: { jsx: true } },
      globals: {
        ...globals['shared-node-browser'],
        process: 'readonly',
        requestAnimationFrame: 'readonly',
        cancelAnimationFrame: 'readonly',
      },
    },
    settings: { react: { version: 'detect' } },
    rules: {
      ...react.configs.recommended.rules,
      ...react.configs['jsx-runtime'].rules,
      'react/prop-types': 'off',
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
    },
  },
  {
    files: ['mobile/src/{navigation,screens,hooks,context,components}/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'CallExpression[callee.object.name=api][callee.property.name=/^(get|post|put|patch|delete)$/]',
          message: 'Call the server from its resource’s module in `queries`.',
        },
      ],
    },
  },
  { files: ['mobile/test/screens/**'], languageOptions: { globals: { ...globals.jest, ...globals.node } } },
  ...layers(
    'mobile/src',
    [
      'navigation',
      'screens',
      'hooks',
      'queries',
      'context',
      'components',
      'services',
      'database',
      'constants',
      'utils',
    ],
    { everywhere: ['backend'], components: ['services', 'database'] },
  ),
  ...layers('backend/src', ['routes', 'middleware', 'controllers', 'services', 'views', 'db', 'config', 'utils'], {
    everywhere: ['mobile'],
  }),
]
