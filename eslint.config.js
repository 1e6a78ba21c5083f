const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];

/** The app's layers from top to bottom. A layer imports only the layers after it. */
const APP_LAYERS = [
    'navigation',
    'components',
    'providers',
    'store',
    'reducers',
    'services',
    'storage',
    'gateways',
    'domain',
];
const LAYERS_WITHOUT_REACT = ['services', 'storage', 'domain'];

const DEV_IMPORTS = {
    regex: '^@waypost/dev|^(\\.\\./)+(dev|test)/',
    message: 'Only dev/ and tests may import from dev/ or test/.',
};
const DEVICE_IMPORTS = {
    regex: '^expo-(?!font$|status-bar$)|^@react-native-(async-storage|community)/|^react-native-(maps|view-shot|volume-manager)$|/expo/',
    message: 'Only app/index.ts and gateways/expo/ may import a device module.',
};
const REACT_IMPORTS = {
    regex: '^react($|-)',
    message: 'This layer runs in the background task, which has no React tree.',
};

function restrictImports(files, patterns, ignores = []) {
    return {
        files,
        ignores: [...TEST_FILES, ...ignores],
        rules: { 'no-restricted-imports': ['error', { patterns: [DEV_IMPORTS, ...patterns] }] },
    };
}

function restrictUpperLayers(layerIndex) {
    const upperLayers = ['App', ...APP_LAYERS.slice(0, layerIndex)];
    return {
        regex: `^(\\.\\./)+(${upperLayers.join('|')})(/|$)`,
        message: `Imports point down this list: ${APP_LAYERS.join(', ')}, theme and i18n.`,
    };
}

module.exports = defineConfig(
    globalIgnores(['**/dist/', '**/.expo/', 'dev/output/', 'app/android/', 'app/ios/']),
    expoConfig,
    {
        files: ['**/*.{ts,tsx}'],
        rules: Object.assign({}, ...typescriptEslint.configs.strict.map((config) => config.rules)),
    },
    prettierConfig,
    {
        linterOptions: { reportUnusedDisableDirectives: 'error' },
        // TypeScript checks what these rules check, in a fraction of their time.
        rules: {
            'import/default': 'off',
            'import/export': 'off',
            'import/named': 'off',
            'import/namespace': 'off',
            'import/no-named-as-default': 'off',
            'import/no-named-as-default-member': 'off',
            'import/no-unresolved': 'off',
        },
    },
    {
        files: ['**/*.{ts,tsx}'],
        rules: {
            curly: 'error',
            eqeqeq: 'error',
            '@typescript-eslint/array-type': 'off',
            '@typescript-eslint/no-extraneous-class': ['error', { allowWithDecorator: true }],
            '@typescript-eslint/no-unused-vars': [
                'error',
                { ignoreRestSiblings: true, argsIgnorePattern: '^_' },
            ],
        },
    },
    {
        files: ['**/*.{ts,tsx}'],
        ignores: TEST_FILES,
        rules: {
            '@typescript-eslint/explicit-function-return-type': [
                'error',
                { allowExpressions: true },
            ],
        },
    },
    { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
    restrictImports(['{api,app,common,content,web}/**'], []),
    restrictImports(['app/App.tsx'], [DEVICE_IMPORTS]),
    restrictImports(
        ['app/src/{theme,i18n}/**'],
        [DEVICE_IMPORTS, restrictUpperLayers(APP_LAYERS.length)],
    ),
    APP_LAYERS.map((layer, layerIndex) =>
        restrictImports(
            [`app/src/${layer}/**`],
            [
                DEVICE_IMPORTS,
                restrictUpperLayers(layerIndex),
                ...(LAYERS_WITHOUT_REACT.includes(layer) ? [REACT_IMPORTS] : []),
            ],
        ),
    ),
    restrictImports(
        ['app/src/gateways/expo/**'],
        [restrictUpperLayers(APP_LAYERS.indexOf('gateways'))],
    ),
);
