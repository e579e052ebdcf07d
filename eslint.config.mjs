import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import typescript from 'typescript-eslint';

/** A layer imports only the layers after it. */
const LAYERS = ['screens', 'components', 'hooks', 'context', 'services', 'database', 'domain'];

const SOURCE_RESTRICTIONS = [
  { regex: '(^|/)(dev|test)/', message: 'src/ must not import from dev/ or test/.' },
  { regex: '^\\..*/native/', message: 'Only index.js imports device/native/.' },
];

const DOMAIN_RESTRICTION = {
  regex: '^react|/(device|i18n)/',
  message: 'domain/ holds pure functions: no React and no I/O.',
};

function createLayerConfig(layer, index) {
  const patterns = [
    ...SOURCE_RESTRICTIONS,
    ...LAYERS.slice(0, index).map(upperLayer => ({
      regex: `^(\\.\\./)+${upperLayer}/`,
      message: `${layer}/ must not import from ${upperLayer}/.`,
    })),
    ...(layer === 'domain' ? [DOMAIN_RESTRICTION] : []),
  ];
  return {
    files: [`src/${layer}/**`],
    ignores: ['**/*.test.*'],
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

export default typescript.config(
  { ignores: ['android', 'ios', 'dist', 'screenshots', 'test-results', 'vendor'] },
  js.configs.recommended,
  typescript.configs.recommended,
  {
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  {
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  { files: ['*.config.js'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: ['**/*.test.*'],
    rules: {
      'no-restricted-imports': ['error', { patterns: SOURCE_RESTRICTIONS }],
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/consistent-type-assertions': ['error', { assertionStyle: 'never' }],
    },
  },
  ...LAYERS.map(createLayerConfig),
  {
    files: ['src/{screens,components}/**/*.tsx'],
    ignores: ['**/*.test.*'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}$|rgba?\\()/]',
          message: 'Use a colour token from constants/.',
        },
      ],
    },
  },
);
