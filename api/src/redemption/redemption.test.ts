import { randomBytes } from 'node:crypto';

import { createGiftQrPayload, formatGiftCode } from '@waypost/common';

import { EditingClient } from '../../../test/fixtures/editingClient';
import { STAMP_SPOTS } from '../../../test/fixtures/stamps';
import { setUpTestApi, type TestApi } from '../../../test/support/testApi';
import { GIFT_REQUESTS_PER_ADDRESS_PER_MINUTE } from './redemption.controller';

const SPOT_IDS = STAMP_SPOTS.map(({ id }) => id);

function generateCardId() {
    return randomBytes(16).toString('base64url').slice(0, 21);
}

function requestCode(api: TestApi, cardId = generateCardId(), attractionIds = SPOT_IDS) {
    return api.request().post('/gift-codes').send({ cardId, attractionIds });
}

describe('gift codes', () => {
    const api = setUpTestApi();

    async function issueCode(cardId?: string): Promise<string> {
        return (await requestCode(api, cardId).expect(200)).body.code;
    }

    async function openCounter() {
        const clerk = await api.logIn('redemptionClerk');
        return async (text: string) =>
            (await clerk.post('/staff/redemptions').send({ text }).expect(200)).body;
    }

    it('gives each card its own code', async () => {
        expect(await issueCode()).not.toBe(await issueCode());
    });

    it('gives one code to concurrent requests for one card', async () => {
        const cardId = generateCardId();

        const codes = await Promise.all([1, 2, 3, 4].map(() => issueCode(cardId)));

        expect(new Set(codes).size).toBe(1);
    });

    it('refuses a card that lacks a stamp', async () => {
        const response = await requestCode(api, generateCardId(), [
            ...SPOT_IDS.slice(1),
            'another-spot',
        ]);

        expect(response.status).toBe(409);
    });

    it('redeems a scanned QR payload', async () => {
        const code = await issueCode();
        const redeem = await openCounter();

        expect(await redeem(createGiftQrPayload(code))).toMatchObject({
            outcome: 'redeemed',
            code,
        });
    });

    it('answers a second attempt with the time and clerk of the first', async () => {
        const code = await issueCode();
        const redeem = await openCounter();
        const { redemption } = await redeem(code);
        api.clock.advance(60_000);

        expect(await redeem(code)).toMatchObject({ outcome: 'alreadyRedeemed', redemption });
    });

    it('redeems a code once when two counters submit it concurrently', async () => {
        const counters = [await openCounter(), await openCounter()];
        const codes = await Promise.all(Array.from({ length: 10 }, () => issueCode()));

        for (const code of codes) {
            const results = await Promise.all(counters.map((redeem) => redeem(code)));

            expect(results.map(({ outcome }) => outcome).sort()).toEqual([
                'alreadyRedeemed',
                'redeemed',
            ]);
        }
    });

    it.each(['2222-2222', 'not a code'])('reports %j as unknown', async (text) => {
        const redeem = await openCounter();

        expect(await redeem(text)).toMatchObject({ outcome: 'unknown', redemption: null });
    });

    it('tells the card that its code was redeemed', async () => {
        const cardId = generateCardId();
        const redeem = await openCounter();
        const { code, redemption } = await redeem(await issueCode(cardId));

        const response = await requestCode(api, cardId);

        expect(response.body).toEqual({ code, redeemedAt: redemption.redeemedAt });
    });

    it('audits each attempt', async () => {
        const code = await issueCode();
        const redeem = await openCounter();
        await redeem(code);
        await redeem(code);

        const entries = await api.query(
            'SELECT action, actor_email FROM audit_entry WHERE target = $1 ORDER BY id',
            [formatGiftCode(code)],
        );

        expect(entries).toEqual([
            { action: 'redemption.redeem', actor_email: 'clerk@waypost.test' },
            { action: 'redemption.refuseUsed', actor_email: 'clerk@waypost.test' },
        ]);
    });
});

describe('after an editor adds a stamp spot', () => {
    const api = setUpTestApi();
    const cardId = generateCardId();
    let code: string;

    beforeAll(async () => {
        code = (await requestCode(api, cardId)).body.code;
        const editor = await EditingClient.logIn(api);
        await editor.addItem('attractions', { ...STAMP_SPOTS[0], id: 'new-spot' });
    });

    it('keeps the code of a card that was complete', async () => {
        expect((await requestCode(api, cardId)).body.code).toBe(code);
    });

    it('refuses a new card without that stamp', async () => {
        expect((await requestCode(api)).status).toBe(409);
    });
});

describe('rate limit', () => {
    const api = setUpTestApi();

    it('refuses the request after the limit of one address', async () => {
        for (let index = 0; index < GIFT_REQUESTS_PER_ADDRESS_PER_MINUTE; index += 1) {
            await requestCode(api).expect(200);
        }

        expect((await requestCode(api)).status).toBe(429);
    });
});
