const expoPreset = require('jest-expo/jest-preset');

const ES_MODULE_PACKAGES = ['nanoid', 'd3-', 'internmap'];
const REACT_NATIVE_PACKAGES = [
    'react-native',
    '@react-native',
    'expo',
    '@expo',
    'standard-navigation',
    'lucide-react-native',
    '@shopify/flash-list',
    '@gorhom',
];
const PATH_ALIASES = { '^@/(.*)$': '<rootDir>/src/$1', '^@dev/(.*)$': '<rootDir>/dev/$1' };

const nodeProject = {
    testEnvironment: 'node',
    moduleNameMapper: PATH_ALIASES,
    transform: {
        '\\.m?[jt]s$': [
            'babel-jest',
            {
                configFile: false,
                presets: ['@babel/preset-typescript'],
                plugins: ['@babel/plugin-transform-modules-commonjs'],
            },
        ],
    },
    transformIgnorePatterns: [`/node_modules/(?!${ES_MODULE_PACKAGES.join('|')})`],
};

module.exports = {
    testTimeout: 60_000,
    projects: [
        {
            ...nodeProject,
            displayName: 'unit',
            roots: ['<rootDir>/src', '<rootDir>/dev'],
            testMatch: ['**/*.test.ts'],
        },
        {
            ...nodeProject,
            displayName: 'integration',
            roots: ['<rootDir>/e2e'],
            testMatch: ['**/*.test.ts'],
        },
        {
            displayName: 'screens',
            preset: 'jest-expo',
            roots: ['<rootDir>/src', '<rootDir>/dev'],
            testMatch: ['**/*.test.tsx'],
            resolver: 'react-native-worklets/jest/resolver.js',
            moduleNameMapper: PATH_ALIASES,
            transform: { '\\.mjs$': expoPreset.transform['\\.[jt]sx?$'] },
            transformIgnorePatterns: [
                `/node_modules/(?!${[...ES_MODULE_PACKAGES, ...REACT_NATIVE_PACKAGES].join('|')})`,
                ...expoPreset.transformIgnorePatterns.slice(1),
            ],
            setupFiles: ['<rootDir>/jest.setup.js'],
        },
    ],
};
