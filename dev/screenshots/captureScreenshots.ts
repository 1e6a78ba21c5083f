import path from 'node:path';
import { parseArgs } from 'node:util';

import { exitWithError } from '@waypost/api/cli/exitWithError';
import { z } from 'zod';

import { createTemporaryDatabase } from '../api/database';
import { startDevelopmentApi } from '../api/startDevelopmentApi';
import { launchChromium } from '../browser/launchChromium';
import { buildPreview, servePreview } from '../preview/servePreview';
import { OUTPUT_DIRECTORY } from '../runExpo';
import { captureBackOffice } from './backOffice';
import { capturePhone } from './capturePhone';
import { VARIANTS } from './variants';

const SCREENSHOT_DIRECTORY = path.join(OUTPUT_DIRECTORY, 'screenshots');
const VARIANT_NAMES = Object.keys(VARIANTS) as (keyof typeof VARIANTS)[];

const USAGE = `Writes every screen and state to ${SCREENSHOT_DIRECTORY}/<variant>/, with contact sheets.
  --scenes a,b    only scenes whose <feature>-<name> starts with a or b; office for the back office
  --variants a,b  any of ${VARIANT_NAMES.join(', ')}
  --height N      a window N points high, to see a long screen whole
  --skip-build    reuse the last build of the preview`;

const { values: options } = parseArgs({
    options: {
        scenes: { type: 'string', default: '' },
        variants: { type: 'string', default: VARIANT_NAMES.join() },
        height: { type: 'string' },
        'skip-build': { type: 'boolean' },
        help: { type: 'boolean' },
    },
});

async function captureScreenshots(): Promise<void> {
    const variantNames = z.array(z.enum(VARIANT_NAMES)).parse(options.variants.split(','));
    if (!options['skip-build']) {
        await buildPreview();
    }
    const database = await createTemporaryDatabase();
    const api = await startDevelopmentApi({ port: 0, databaseUrl: database.url });
    const preview = await servePreview();
    const browser = await launchChromium();
    try {
        const errorLists = await Promise.all(
            variantNames.map((variantName) => {
                const { viewport, ...variant } = VARIANTS[variantName];
                return capturePhone({
                    browser,
                    phoneUrl: `${preview.url}/?phone&manual&api=${api.url}`,
                    variant: {
                        ...variant,
                        viewport: {
                            ...viewport,
                            height: Number(options.height ?? viewport.height),
                        },
                    },
                    outputDirectory: path.join(SCREENSHOT_DIRECTORY, variantName),
                    prefixes: options.scenes.split(','),
                });
            }),
        );
        for (const scenePrefix of options.scenes.split(',')) {
            await captureBackOffice({
                browser,
                scenePrefix,
                outputDirectory: path.join(SCREENSHOT_DIRECTORY, 'office'),
            });
        }
        const errors = errorLists.flat();
        errors.forEach((error) => console.error(error));
        console.log(`Screenshots are in ${SCREENSHOT_DIRECTORY}; ${errors.length} errors.`);
        process.exitCode = errors.length === 0 ? 0 : 1;
    } finally {
        await Promise.all([browser.close(), preview.stop(), api.stop()]);
        await database.drop();
    }
}

if (options.help) {
    console.log(USAGE);
} else {
    captureScreenshots().catch(exitWithError);
}
