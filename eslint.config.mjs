import { defineConfig } from 'eslint/config';
import expoConfig from 'eslint-config-expo/flat.js';
import typescriptEslint from 'typescript-eslint';

const APP_SOURCE = 'apps/mobile/src';

/** Each layer may import only from its own row and the rows below it. */
const APP_LAYERS = [
  ['providers'],
  ['features'],
  ['components'],
  ['services', 'store', 'design-system'],
  ['integrations', 'constants'],
  ['utils'],
];

const layerZones = APP_LAYERS.slice(1).map((layer, index) => ({
  target: layer.map((name) => `${APP_SOURCE}/${name}`),
  from: APP_LAYERS.slice(0, index + 1).flatMap((names) => names.map((name) => `${APP_SOURCE}/${name}`)),
}));

const apiClientZone = {
  target: `${APP_SOURCE}/{features,components}/**/*.tsx`,
  from: `${APP_SOURCE}/services/services-context.ts`,
  message: 'Call a query hook, not the API client.',
};

export default defineConfig([
  { ignores: ['**/dist/', '**/.expo/', '.local/', '**/*.gen.ts', '**/*-env.d.ts', 'server/'] },
  expoConfig,
  {
    settings: {
      'import/resolver': {
        typescript: {
          project: ['apps/*/tsconfig.json', 'dev/preview/tsconfig.json'],
          noWarnOnMultipleProjects: true,
        },
      },
      // TypeScript checks what packages export; parsing them again here takes minutes.
      'import/ignore': ['node_modules'],
    },
  },
  {
    files: ['**/*.config.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescriptEslint.configs.recommended],
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-require-imports': [
        'error',
        { allow: ['\\.(webp|ttf|woff2)$', '^nativewind/preset$'] },
      ],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '@{,test}/**', group: 'internal' }],
          pathGroupsExcludedImportTypes: [],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'always',
        },
      ],
    },
  },
  {
    files: ['apps/**/*.{ts,tsx}'],
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        { zones: [...layerZones, apiClientZone, { target: 'apps', from: 'dev' }] },
      ],
    },
  },
  {
    files: ['apps/mobile/{app,src}/**/*.{ts,tsx}'],
    ignores: [`${APP_SOURCE}/integrations/native/**`],
    rules: {
      'no-restricted-globals': ['error', '__DEV__'],
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            { group: ['@/features/*/*'], message: 'Import another feature through its index.ts.' },
            { group: ['@/integrations/native'], message: 'Only index.tsx imports the native adapters.' },
            { group: ['@react-navigation/*'], message: 'Import navigation helpers from expo-router.' },
          ],
          paths: [{ name: 'react-native', importNames: ['Alert', 'BackHandler', 'Linking', 'Share'] }],
        },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'JSXAttribute[name.name="style"] > JSXExpressionContainer > ArrowFunctionExpression',
          message: 'nativewind drops style functions on a phone. Use Touchable.',
        },
        {
          selector:
            'JSXAttribute[name.name="className"] Literal[value=/(^| )(grid|space-[xy]-|divide-|p[tb]-safe)/]',
          message: 'This class does nothing on a phone. Use flex, gap-* or useSafeAreaInsets.',
        },
        {
          selector:
            'JSXOpeningElement:matches([name.object.name="Animated"], [name.name=/^(Image|LinearGradient|Svg|FlashList)$/]) > JSXAttribute[name.name="className"]',
          message: 'This component ignores className on a phone. Use style.',
        },
        {
          selector: 'MemberExpression[object.name="router"][property.name="push"]',
          message: 'router.push opens a screen twice on a double tap. Use router.navigate.',
        },
      ],
    },
  },
]);
