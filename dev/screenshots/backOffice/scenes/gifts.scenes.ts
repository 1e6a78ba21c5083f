import { randomBytes } from 'node:crypto';

import { giftSchema, isStampSpot } from '@waypost/common';
import { BUNDLED_CONTENT } from '@waypost/content';
import type { Page } from 'playwright-core';

import type { OfficeScene } from '../officeScene';

async function issueCode(page: Page): Promise<string> {
    const spots = (BUNDLED_CONTENT.attractions?.() ?? []).filter(isStampSpot);
    const cardId = randomBytes(16).toString('base64url').slice(0, 21);
    const response = await page.request.post('/gift-codes', {
        data: { cardId, attractionIds: spots.map(({ id }) => id) },
    });
    return giftSchema.parse(await response.json()).code;
}

async function scanText(page: Page, text: string, expectedHeading: string): Promise<void> {
    await page.getByLabel('Gift code').fill(text);
    await page.keyboard.press('Enter');
    await page.getByRole('heading', { name: expectedHeading }).waitFor();
}

function defineScene(name: string, prepare?: (page: Page) => Promise<void>): OfficeScene {
    return { name: `gifts-${name}`, role: 'redemptionClerk', path: '/gifts', prepare };
}

export const scenes: OfficeScene[] = [
    defineScene('ready'),
    defineScene('redeemed', async (page) => scanText(page, await issueCode(page), 'Redeemed now')),
    defineScene('already-redeemed', async (page) => {
        const code = await issueCode(page);
        await scanText(page, code, 'Redeemed now');
        await scanText(page, code, 'Already redeemed');
    }),
    defineScene('unknown', (page) => scanText(page, '2222 2222', 'Unknown code')),
    defineScene('error', async (page) => {
        await page.route('**/staff/redemptions', (route) => route.abort());
        await scanText(page, '2222 2222', 'Could not check the code');
    }),
];
