import { randomUUID } from 'node:crypto';

import { AlertEditingService } from '@waypost/api/alert/alertEditing.service';
import { FeedHealthService } from '@waypost/api/feed/feedHealth.service';
import type { AlertDraft } from '@waypost/common';
import type { Page } from 'playwright-core';
import { DataSource } from 'typeorm';

import type { DevelopmentApi } from '../../../api/startDevelopmentApi';
import type { OfficeScene } from '../officeScene';

const DRAFT = {
    type: 'emergency',
    level: 'none',
    destination: null,
    countryCode: null,
    scope: null,
    title: { en: 'Drill: landslip on Sai Wan Road', 'zh-Hant': '演習：西灣路山泥傾瀉' },
    body: {
        en: 'This is a sample. The road is closed; hikers should leave by Pak Tam Au.',
        'zh-Hant': '這是示例。道路已封閉，遠足人士請經北潭凹離開。',
    },
    expiresAt: null,
} satisfies AlertDraft;

async function publishDraft({ application }: DevelopmentApi): Promise<string> {
    const request = { id: randomUUID(), draft: DRAFT };
    await application.get(AlertEditingService).publishAlert(null, request, { isSample: true });
    return request.id;
}

async function fillEmergency(page: Page): Promise<void> {
    await page.getByRole('radio', { name: 'Emergency' }).click();
    await page.getByLabel('Title (English)').fill(DRAFT.title.en);
    await page.getByLabel('Message (English)').fill(DRAFT.body.en);
}

function clickPublish(page: Page): Promise<void> {
    return page.getByRole('button', { name: 'Publish' }).click();
}

export const scenes: OfficeScene[] = [
    { name: 'alerts-list', role: 'editor', path: '/alerts' },
    {
        name: 'alerts-list-empty',
        role: 'editor',
        path: '/alerts',
        prepare: (page) => page.getByText('Ended (').click(),
    },
    {
        name: 'alerts-composer-travel',
        role: 'editor',
        path: '/alerts/new',
        async prepare(page) {
            await page.getByRole('radio', { name: 'Red' }).click();
            await page.getByPlaceholder('Type to search').fill('Pakis');
            await page.getByRole('option', { name: 'Pakistan' }).click();
        },
    },
    { name: 'alerts-composer-errors', role: 'editor', path: '/alerts/new', prepare: clickPublish },
    {
        name: 'alerts-composer-emergency',
        role: 'editor',
        path: '/alerts/new',
        async prepare(page) {
            await fillEmergency(page);
            await clickPublish(page);
            await page.getByRole('dialog').waitFor();
        },
    },
    {
        name: 'alerts-composer-conflict',
        role: 'editor',
        path: '/alerts',
        async prepare(page, api) {
            const id = await publishDraft(api);
            await page.goto(`/office/alerts/${id}/edit`);
            await page.getByLabel('Title (English)').fill('Drill: Sai Wan Road closed');
            await api.application
                .get(AlertEditingService)
                .updateAlert(null, id, { version: 1, draft: { ...DRAFT, level: 'red' } });
            await page.getByRole('button', { name: 'Save changes' }).click();
            await page.getByText('The newer version', { exact: true }).waitFor();
        },
    },
    {
        name: 'alerts-delivery',
        role: 'editor',
        path: '/alerts',
        async prepare(page, api) {
            const id = await publishDraft(api);
            await page.goto(`/office/alerts/${id}`);
            await page.getByText('1 of 1 phone').waitFor();
            await api.application.get(DataSource).query(
                `UPDATE push_fan_out SET recipient_count = 48210, sent_count = 39500,
                    unregistered_count = 412, failed_count = 6 WHERE alert_id = $1`,
                [id],
            );
            await page.reload();
        },
    },
    {
        name: 'alerts-from-feed',
        role: 'editor',
        path: '/alerts',
        prepare: (page) => page.getByRole('link', { name: 'Pakistan' }).click(),
    },
    {
        name: 'feeds',
        role: 'editor',
        path: '/feeds',
        async prepare(page, { application }) {
            const error = 'The response has HTTP status 503';
            await application.get(FeedHealthService).recordFailure('travel-alerts', error);
            await page.reload();
        },
    },
];
