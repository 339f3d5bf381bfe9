const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

/** Directories of `src/`, highest layer first. A directory imports only from its own layer or below. */
const LAYERS = [
    ['routes'],
    ['screens'],
    ['components', 'hooks'],
    ['runtime'],
    ['recording', 'sync', 'account', 'live', 'watch', 'alerts', 'export'],
    ['sensors', 'storage', 'api', 'stores'],
    ['metrics', 'services', 'tracks'],
];
const TEST_FILES = ['**/*.test.{ts,tsx}', 'e2e/**'];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
    target: layer.map((directory) => `./src/${directory}`),
    from: LAYERS.slice(0, index + 1)
        .flat()
        .map((directory) => `./src/${directory}`),
    message: 'Imports point to lower layers only; see docs/architecture.md.',
}));
const devZone = {
    target: ['./src', './index.ts'],
    from: './dev',
    message: 'Production code does not import dev/.',
};

module.exports = defineConfig([
    globalIgnores(['**/dist', '**/.expo', 'server', 'ios', 'android', 'src/api/generated']),
    expoConfig,
    {
        settings: { 'import/resolver': { typescript: { project: './tsconfig.json' } } },
        rules: {
            // These rules parse every imported package to repeat checks that `tsc` makes.
            'import/namespace': 'off',
            'import/no-named-as-default': 'off',
            'import/no-named-as-default-member': 'off',
            'no-restricted-imports': [
                'error',
                {
                    name: 'lucide-react-native',
                    message:
                        'Import lucide-react-native/icons/<name>: the barrel doubles the bundle.',
                    allowTypeImports: true,
                },
            ],
        },
    },
    {
        files: ['**/*.{ts,tsx}'],
        ignores: TEST_FILES,
        rules: {
            'import/no-restricted-paths': ['error', { zones: [...layerZones, devZone] }],
            '@typescript-eslint/no-explicit-any': 'error',
            '@typescript-eslint/explicit-function-return-type': [
                'error',
                { allowExpressions: true },
            ],
        },
    },
    {
        files: ['src/**'],
        rules: { 'no-restricted-globals': ['error', '__DEV__', 'window', 'document', 'Buffer'] },
    },
    {
        // Playwright fixtures call a `use` function that is not React's.
        files: ['e2e/**'],
        rules: { 'react-hooks/rules-of-hooks': 'off' },
    },
    { files: ['**/*.js'], languageOptions: { globals: { ...globals.node, ...globals.jest } } },
]);
