// Expected times in tests are Hong Kong times, whatever the time zone of the machine.
process.env.TZ = 'Asia/Hong_Kong';

const { availableParallelism } = require('node:os');

const androidPreset = require('jest-expo/android/jest-preset');
const iosPreset = require('jest-expo/ios/jest-preset');

const WORKSPACE_SOURCES = {
    '^@waypost/(common|content)$': '<rootDir>/$1/src',
    '^@waypost/api/(.*)$': '<rootDir>/api/src/$1',
};
const BUILD_OUTPUT = ['<rootDir>/[^/]+/dist/', '<rootDir>/dev/output/'];

/** Dependencies that ship only ES modules, which Jest cannot load untransformed. */
const ESM_PACKAGES = [
    'entities',
    'flatbush',
    'flatqueue',
    'kdbush',
    'nanoid',

    'path-to-regexp',
    'supercluster',
];
const REACT_NATIVE_PACKAGES = [
    '@backpackapp-io',
    '@expo',
    '@gorhom',
    '@react-native',
    '@react-navigation',
    '@reduxjs',
    '@shopify',
    'expo',
    'immer',
    'react-error-boundary',
    'react-native',
    'react-redux',
    'standard-navigation',
];

function createTransformIgnorePattern(transformedPackages) {
    return `/node_modules/(?!.*node_modules/)(?!${transformedPackages.join('|')})`;
}

function createNodeProject(displayName, testMatch, testPathIgnorePatterns = []) {
    const jsc = {
        target: 'es2022',
        parser: { syntax: 'typescript', decorators: true },
        transform: {
            legacyDecorator: true,
            decoratorMetadata: true,
            useDefineForClassFields: false,
        },
    };
    return {
        displayName,
        testMatch,
        testPathIgnorePatterns: ['/node_modules/', ...testPathIgnorePatterns],
        modulePathIgnorePatterns: BUILD_OUTPUT,
        moduleNameMapper: WORKSPACE_SOURCES,
        transform: { '\\.[jt]s$': ['@swc/jest', { jsc }] },
        transformIgnorePatterns: [createTransformIgnorePattern(ESM_PACKAGES)],
    };
}

function createPhoneProject(displayName, preset) {
    return {
        displayName,
        haste: preset.haste,
        moduleFileExtensions: preset.moduleFileExtensions,
        testEnvironment: preset.testEnvironment,
        transform: preset.transform,
        testMatch: [
            '<rootDir>/{app,dev,test}/**/*.test.tsx',
            '<rootDir>/app/src/gateways/expo/**/*.test.ts',
        ],
        modulePathIgnorePatterns: BUILD_OUTPUT,
        moduleNameMapper: { ...preset.moduleNameMapper, ...WORKSPACE_SOURCES },
        resolver: '<rootDir>/test/support/resolvePhoneModule.js',
        setupFiles: [...preset.setupFiles, 'react-native-gesture-handler/jestSetup.js'],
        setupFilesAfterEnv: ['<rootDir>/test/support/setUpPhone.ts'],
        transformIgnorePatterns: [
            createTransformIgnorePattern([...ESM_PACKAGES, ...REACT_NATIVE_PACKAGES]),
            ...preset.transformIgnorePatterns.slice(1),
        ],
    };
}

module.exports = {
    testTimeout: 120_000,
    // More than four test APIs at once could exceed PostgreSQL's default of 100 connections.
    maxWorkers: Math.min(availableParallelism(), 4),
    projects: [
        createNodeProject(
            'node',
            [
                '<rootDir>/{api,app,common,content,dev,web}/**/*.test.ts',
                '<rootDir>/test/integration/**/*.test.ts',
            ],
            ['<rootDir>/app/src/gateways/expo/'],
        ),
        createPhoneProject('ios', iosPreset),
        createPhoneProject('android', androidPreset),
        createNodeProject('browser', ['<rootDir>/test/browser/**/*.test.ts']),
        createNodeProject('open-data', ['<rootDir>/test/open-data/**/*.test.ts']),
    ],
};
