const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

// A directory may import only from the layers below its own.
const LAYERS = [
    ['app'],
    ['features/hub'],
    ['features/settings'],
    ['features/kiosk'],
    ['features/dashboards'],
    ['features/home-server', 'features/cycle'],
    ['features/subscription', 'features/proximity'],
    ['components'],
    ['hooks'],
    ['services'],
    ['utils'],
    ['constants'],
];

const importZones = LAYERS.flatMap((layer, layerIndex) =>
    layer.map((directory) => ({
        target: directory,
        from: ['dev', 'test', ...LAYERS.slice(0, layerIndex + 1).flat()].filter(
            (source) => source !== directory,
        ),
    })),
);

const JEST_FILES = ['**/*.test.{js,jsx}', 'test/{helpers,setup,simulation}/**'];

module.exports = defineConfig([
    globalIgnores(['**/dist', '**/.expo', 'ios', 'android', 'server', 'features/hub/api.d.ts']),
    expoConfig,
    {
        rules: {
            curly: ['error', 'multi-line'],
            eqeqeq: 'error',
            'no-nested-ternary': 'error',
            'prefer-const': 'error',
            'import/order': [
                'error',
                {
                    groups: [['builtin', 'external'], 'parent'],
                    // Sorts "./" after "../" in the same block.
                    pathGroups: [{ pattern: './**', group: 'parent', position: 'after' }],
                    distinctGroup: false,
                    'newlines-between': 'always',
                    alphabetize: { order: 'asc', caseInsensitive: true },
                },
            ],
            // These four parse every imported package, and the bundler reports the same errors.
            'import/default': 'off',
            'import/namespace': 'off',
            'import/no-named-as-default': 'off',
            'import/no-named-as-default-member': 'off',
        },
    },
    {
        ignores: [...JEST_FILES, 'dev/**', 'test/**'],
        rules: {
            'no-console': 'error',
            'no-restricted-globals': ['error', '__DEV__', 'document', 'localStorage', 'window'],
            'no-restricted-syntax': [
                'error',
                {
                    selector: "BinaryExpression[right.value='web']",
                    message: 'Browser branches belong in dev/. Hand in a service instead.',
                },
            ],
            'import/no-restricted-paths': [
                'error',
                {
                    zones: [
                        ...importZones,
                        { target: ['index.js', 'createApp.jsx'], from: ['dev', 'test'] },
                    ],
                },
            ],
        },
    },
    // Only the entry points import this adapter, and it draws inside the UI kit's Sheet.
    {
        files: ['services/native/NativeTimePicker.jsx'],
        rules: { 'import/no-restricted-paths': 'off' },
    },
    {
        files: ['*.config.js', 'dev/**', 'plugins/**', 'test/**', ...JEST_FILES],
        languageOptions: { ecmaVersion: 'latest', globals: globals.node },
    },
    { files: JEST_FILES, languageOptions: { globals: globals.jest } },
    // The native mocks must be registered before the helpers import Expo modules.
    { files: ['test/native/entryPoint.test.jsx'], rules: { 'import/order': 'off' } },
    // Playwright requires a destructuring pattern even for a fixture with no dependency.
    { files: ['test/**'], rules: { 'no-empty-pattern': 'off' } },
]);
