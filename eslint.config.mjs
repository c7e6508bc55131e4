import expoConfig from 'eslint-config-expo/flat.js'
import { defineConfig, globalIgnores } from 'eslint/config'
import typescriptEslint from 'typescript-eslint'

const MOBILE_LAYERS = [
  ['navigation'],
  ['screens'],
  ['components'],
  ['hooks'],
  ['providers'],
  ['services'],
  ['api', 'database', 'store'],
  ['platform'],
  ['theme', 'i18n'],
]
const BACKEND_LAYERS = [
  ['routes', 'jobs', 'cli'],
  ['middleware', 'views'],
  ['services'],
  ['database', 'adapters', 'realtime'],
]
const TEST_FILES = ['**/*.test.{ts,tsx}', '**/test/**', 'e2e/**']
const WEB_ONLY_CLASS = String.raw`/(^|\s)(space-[xy]-|divide-|grid(\s|-|$)|bg-gradient|tabular-nums|truncate(\s|$))/`

function createLayerZones(sourceDirectory, layers) {
  return layers.flatMap((layer, layerIndex) =>
    layers
      .slice(0, layerIndex)
      .flat()
      .map(upperLayer => ({
        target: layer.map(name => `${sourceDirectory}/${name}`),
        from: `${sourceDirectory}/${upperLayer}`,
        except: upperLayer === 'navigation' ? ['./params'] : [],
        message: `${layer.join(', ')} must not import the higher layer ${upperLayer}.`,
      }))
  )
}

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', '.data/', 'test-results/', 'apps/mobile/{ios,android}/']),
  expoConfig,
  {
    // TypeScript performs these checks; the plugin would parse every dependency to repeat them.
    settings: { 'import/ignore': ['node_modules'] },
    rules: {
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{js,cjs}'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [
      { rules: Object.assign({}, ...typescriptEslint.configs.strict.map(({ rules }) => rules)) },
    ],
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-import-type-side-effects': 'error',
      '@typescript-eslint/no-invalid-void-type': 'off',
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
      '@typescript-eslint/no-namespace': ['error', { allowDeclarations: true }],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['{apps,packages}/*/src/**/*.{ts,tsx}', 'apps/mobile/index.ts'],
    ignores: TEST_FILES,
    rules: {
      'no-console': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        {
          basePath: import.meta.dirname,
          zones: [
            ...createLayerZones('apps/mobile/src', MOBILE_LAYERS),
            ...createLayerZones('apps/backend/src', BACKEND_LAYERS),
            {
              target: 'apps/mobile/src/components/ui',
              from: 'apps/mobile/src/components',
              except: ['./ui'],
            },
            {
              target: ['apps/mobile/src/!(platform)/**', 'apps/mobile/src/*.tsx'],
              from: 'apps/mobile/src/platform/device',
              message: 'Device adapters are passed in by the entry point.',
            },
            { target: ['apps', 'packages'], from: ['dev', 'e2e', 'benchmarks'] },
            { target: 'packages', from: 'apps' },
            { target: 'apps/mobile', from: 'apps/backend' },
            { target: 'apps/backend', from: 'apps/mobile' },
          ],
        },
      ],
    },
  },
  {
    files: ['apps/mobile/src/**/*.{ts,tsx}', 'packages/shared/src/**/*.ts'],
    ignores: [...TEST_FILES, 'apps/mobile/src/platform/device/**'],
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        ...['lucide-react-native', 'date-fns', 'date-fns/locale', '@expo-google-fonts/inter'].map(
          name => ({
            name,
            allowTypeImports: true,
            message: 'Import the single module: Metro does not tree-shake.',
          })
        ),
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: "MemberExpression[property.name='toSorted']",
          message: 'Hermes has no Array.prototype.toSorted. Sort a copy.',
        },
        {
          selector: `JSXAttribute[name.name=/[cC]lassName$/] Literal[value=${WEB_ONLY_CLASS}]`,
          message: 'This class has no effect on native. Use gap, fontVariant or numberOfLines.',
        },
        {
          selector:
            "JSXAttribute[name.name='style'] > JSXExpressionContainer > ArrowFunctionExpression",
          message: 'NativeWind drops a style function on native. Use active: classes.',
        },
        {
          selector:
            "CallExpression[callee.object.name='Date'][callee.property.name='now'], NewExpression[callee.name='Date'][arguments.length=0]",
          message: 'Read the current time from the injected Clock.',
        },
      ],
    },
  },
  {
    files: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': 'off',
      '@typescript-eslint/no-non-null-assertion': 'off',
    },
  },
  // Playwright names its fixture callback `use`.
  { files: ['e2e/**'], rules: { 'react-hooks/rules-of-hooks': 'off' } }
)
