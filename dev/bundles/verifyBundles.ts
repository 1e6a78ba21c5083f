import assert from 'node:assert/strict';

import { exportBundles } from './exportBundles';

/** Source paths are relative to the workspace root. */
const DEVELOPMENT_PATH_PATTERN = /^\/(dev|test)\/|\/react-native-web\//;

async function verifyBundles(): Promise<void> {
    for (const { platform, sizeBytes, sourcePaths } of await exportBundles()) {
        assert.ok(
            sourcePaths.includes('/app/index.ts'),
            `the ${platform} source map must list /app/index.ts`,
        );
        const developmentPaths = sourcePaths.filter((path) => DEVELOPMENT_PATH_PATTERN.test(path));
        assert.deepEqual(
            developmentPaths,
            [],
            `the ${platform} bundle must contain no development file`,
        );
        console.log(
            `${platform}: ${sourcePaths.length} modules, ${sizeBytes} bytes, no development file`,
        );
    }
}

void verifyBundles();
