const reactNative = require('@react-native/eslint-config/flat');

const TOOLING = ['dev', 'test', 'bench', 'scripts'];
const INTERFACE = ['screens', 'components', 'navigation'];

/** Imports run one way; each layer lists the folders it may not reach. */
const layer = (files, forbidden) => ({
  files,
  rules: {
    'no-restricted-imports': [
      'error',
      {
        patterns: [
          {
            regex: `^(\\.\\.?/)+(${[...TOOLING, ...forbidden].join('|')})/`,
            message: 'See "Layers" in docs/architecture.md.',
          },
        ],
      },
    ],
  },
});

module.exports = [
  { ignores: ['android', 'ios', 'build', '.dev'] },
  ...reactNative,
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      'no-empty': 'error',
    },
  },
  {
    files: ['App.tsx', 'src/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'JSXElement[openingElement.name.name!=/Text$/] > :matches(JSXText[value=/\\S/], JSXExpressionContainer[expression.type="Literal"])',
          message: 'A browser draws bare text, but a phone fails on it.',
        },
      ],
    },
  },
  layer(['index.js', 'App.tsx', 'src/**'], ['server']),
  layer(['src/components/**'], ['server', 'screens']),
  layer(['src/hooks/**'], ['server', 'screens', 'components']),
  layer(['src/store/**'], ['server', ...INTERFACE, 'hooks']),
  layer(
    ['src/{services,db,utils}/**'],
    ['server', ...INTERFACE, 'hooks', 'store'],
  ),
  layer(['server/**'], ['src']),
  layer(['contract/**'], ['src', 'server']),
];
