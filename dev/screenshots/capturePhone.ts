import { readdirSync } from 'node:fs';
import path from 'node:path';

import type { Browser } from 'playwright-core';

import { PhoneDriver } from './phoneDriver';
import type { Scene } from './scene';
import type { Variant } from './variants';
import { writeContactSheets } from './writeContactSheets';

const SCENE_DIRECTORY = path.join(__dirname, 'scenes');
const SCENE_FILE_SUFFIX = '.scenes.ts';

export interface PhoneCaptureOptions {
    browser: Browser;
    phoneUrl: string;
    variant: Variant;
    outputDirectory: string;
    /** Captures the scenes whose `<feature>-<name>` starts with one of these. */
    prefixes: string[];
}

/** Resolves the errors of the scene and of the page. */
async function captureScene(
    scene: Scene,
    imagePath: string,
    { browser, phoneUrl, variant }: PhoneCaptureOptions,
): Promise<string[]> {
    const driver = await PhoneDriver.open(browser, phoneUrl, variant);
    const errors: string[] = [];
    driver.page.on('pageerror', (error) => errors.push(error.stack ?? error.message));
    driver.page.on('console', (message) => {
        // The browser also logs failed requests, which some scenes cause on purpose.
        if (message.type() === 'error' && message.args().length > 0) {
            errors.push(message.text());
        }
    });
    try {
        await scene.prepare?.(driver);
        await driver.launch();
        await scene.run?.(driver);
    } catch (error) {
        errors.push(String(error));
    }
    await driver.waitForAnimations();
    await driver.page.screenshot({ path: imagePath });
    await driver.page.close();
    return errors.map((error) => `${imagePath}: ${error}`);
}

/** Captures the scenes and a contact sheet for each feature. Resolves the errors. */
export async function capturePhone(options: PhoneCaptureOptions): Promise<string[]> {
    const errors: string[] = [];
    for (const fileName of readdirSync(SCENE_DIRECTORY).filter((name) =>
        name.endsWith(SCENE_FILE_SUFFIX),
    )) {
        const feature = path.basename(fileName, SCENE_FILE_SUFFIX);
        const { scenes } = (await import(path.join(SCENE_DIRECTORY, fileName))) as {
            scenes: Scene[];
        };
        const imagePaths: string[] = [];
        for (const scene of scenes) {
            const sceneId = `${feature}-${scene.name}`;
            if (options.prefixes.some((prefix) => sceneId.startsWith(prefix))) {
                const imagePath = path.join(options.outputDirectory, `${sceneId}.png`);
                errors.push(...(await captureScene(scene, imagePath, options)));
                imagePaths.push(imagePath);
            }
        }
        await writeContactSheets(
            imagePaths,
            path.join(options.outputDirectory, `sheet-${feature}`),
        );
    }
    return errors;
}
