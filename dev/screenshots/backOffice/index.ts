import { mkdir, readdir } from 'node:fs/promises';
import path from 'node:path';

import type { Browser, Page } from 'playwright-core';

import { createTemporaryDatabase } from '../../api/database';
import { startDevelopmentApi, type DevelopmentApi } from '../../api/startDevelopmentApi';
import { buildBackOffice } from '../../browser/buildBackOffice';
import { DESKTOP_VIEWPORT, openBackOffice } from '../../browser/openBackOffice';
import type { OfficeScene } from './officeScene';

const SCENE_DIRECTORY = path.join(__dirname, 'scenes');
const NAME_PREFIX = 'office-';
/** Long enough for a map to redraw after its size or its colours change. */
const SETTLE_DELAY_MS = 400;
const MAX_IMAGE_HEIGHT = 2600;

const VARIANTS = {
    light: { viewport: DESKTOP_VIEWPORT, colorScheme: 'light', fontSize: '100%' },
    dark: { viewport: DESKTOP_VIEWPORT, colorScheme: 'dark', fontSize: '100%' },
    narrow: { viewport: { width: 320, height: 720 }, colorScheme: 'light', fontSize: '100%' },
    'large-text': { viewport: DESKTOP_VIEWPORT, colorScheme: 'light', fontSize: '200%' },
} as const;

export type OfficeVariant = keyof typeof VARIANTS;

export interface BackOfficeCaptureOptions {
    browser: Browser;
    outputDirectory: string;
    /** Selects the scenes whose image names start with it, such as `office-rescue`. */
    scenePrefix?: string;
    variants?: OfficeVariant[];
}

async function loadScenes(scenePrefix: string): Promise<OfficeScene[]> {
    const scenes: OfficeScene[] = [];
    for (const fileName of await readdir(SCENE_DIRECTORY)) {
        if (fileName.endsWith('.scenes.ts')) {
            scenes.push(...(await import(path.join(SCENE_DIRECTORY, fileName))).scenes);
        }
    }
    return scenes.filter(({ name }) => `${NAME_PREFIX}${name}`.startsWith(scenePrefix));
}

async function openScene(scene: OfficeScene, browser: Browser, api: DevelopmentApi): Promise<Page> {
    const page = await openBackOffice({ browser, apiUrl: api.url, ...scene });
    await scene.prepare?.(page, api);
    await page.getByRole('heading', { level: 1 }).first().waitFor();
    if (!scene.isLoading) {
        const loadingPanel = page.getByRole('progressbar', { name: 'Loading' });
        await loadingPanel
            .or(page.getByText('Loading the map'))
            .first()
            .waitFor({ state: 'hidden' });
    }
    return page;
}

/** Throws if the page scrolls sideways, after it has written the image. */
async function captureVariant(page: Page, variant: OfficeVariant, file: string): Promise<void> {
    const { viewport, colorScheme, fontSize } = VARIANTS[variant];
    const root = page.locator('html');
    await page.setViewportSize(viewport);
    await page.emulateMedia({ colorScheme });
    await root.evaluate((element, size) => element.style.setProperty('font-size', size), fontSize);
    // A taller viewport, unlike a full-page capture, keeps the sidebar and dialogs in place.
    const pageHeight = await root.evaluate((element) => element.scrollHeight);
    await page.setViewportSize({ ...viewport, height: Math.min(pageHeight, MAX_IMAGE_HEIGHT) });
    await page.waitForTimeout(SETTLE_DELAY_MS);
    await page.screenshot({ path: file });
    const pageWidth = await root.evaluate((element) => element.scrollWidth);
    if (pageWidth > viewport.width) {
        throw new Error(`${file} is ${pageWidth} px wide in a viewport of ${viewport.width} px`);
    }
}

/** Captures the scenes against an API and a database of its own, and returns the files' paths. */
export async function captureBackOffice({
    browser,
    outputDirectory,
    scenePrefix = '',
    variants = Object.keys(VARIANTS) as OfficeVariant[],
}: BackOfficeCaptureOptions): Promise<string[]> {
    const scenes = await loadScenes(scenePrefix);
    if (scenes.length === 0) {
        return [];
    }
    await mkdir(outputDirectory, { recursive: true });
    const build = await buildBackOffice();
    const database = await createTemporaryDatabase();
    let api: DevelopmentApi | undefined;
    try {
        api = await startDevelopmentApi({
            port: 0,
            databaseUrl: database.url,
            extraStandIn: { environment: { OFFICE_DIRECTORY: build.directory } },
        });
        const files: string[] = [];
        for (const scene of scenes) {
            const page = await openScene(scene, browser, api);
            for (const variant of variants) {
                const fileName = `${NAME_PREFIX}${scene.name}.${variant}.png`;
                const file = path.join(outputDirectory, fileName);
                await captureVariant(page, variant, file);
                files.push(file);
            }
            await page.context().close();
        }
        return files;
    } finally {
        await api?.stop();
        await database.drop();
        await build.remove();
    }
}
