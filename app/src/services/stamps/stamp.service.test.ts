import { flushPromises } from '../../../../dev/gateways/clock.fake';
import { STAMP_SPOTS } from '../../../../test/fixtures/stamps';
import { StampPhone } from '../../../../test/support/stampPhone';
import { MINUTE_MS } from '../../domain/time';
import { CURRENT_FIX_TIMEOUT_MS } from '../location/location.service';

const [SPOT, SECOND_SPOT] = STAMP_SPOTS;

let phone: StampPhone;

beforeEach(async () => {
    phone = new StampPhone();
    await phone.launch();
});

function listCollectedIds() {
    return phone.stampState.stamps.map(({ attractionId }) => attractionId);
}

describe('collecting', () => {
    it('has at least eight spots', () => {
        expect(STAMP_SPOTS.length).toBeGreaterThanOrEqual(8);
    });

    it.each([
        [99, 'collected', [SPOT.id]],
        [101, 'tooFar', []],
    ])('at %d m gives %s', async (distanceM, expectedResult, expectedIds) => {
        expect(await phone.collectStamp(SPOT, distanceM)).toBe(expectedResult);
        expect(listCollectedIds()).toEqual(expectedIds);
    });

    it('refuses a mocked fix', async () => {
        expect(await phone.collectStamp(SPOT, 0, { isMocked: true })).toBe('mocked');
    });

    it('refuses the last known fix once it is stale', async () => {
        await phone.moveNear(SPOT);
        phone.gateways.location.hasSignal = false;
        await phone.gateways.clock.advance(MINUTE_MS);

        const result = phone.services.stamps.collectStamp(SPOT);
        await phone.gateways.clock.advance(CURRENT_FIX_TIMEOUT_MS);

        expect(await result).toBe('stale');
    });

    it('keeps the first stamp on a second collection', async () => {
        await phone.collectStamp(SPOT);
        const { stamps } = phone.stampState;
        await phone.gateways.clock.advance(MINUTE_MS);

        expect(await phone.collectStamp(SPOT)).toBe('alreadyCollected');
        expect(phone.stampState.stamps).toEqual(stamps);
    });

    it('stores one stamp for two concurrent collections', async () => {
        await phone.moveNear(SPOT);

        await Promise.all([SPOT, SPOT].map((spot) => phone.services.stamps.collectStamp(spot)));

        expect(listCollectedIds()).toEqual([SPOT.id]);
    });

    it('shows no stamp that it could not store', async () => {
        phone.environment.disk.setFull(true);

        expect(await phone.collectStamp(SPOT)).toBe('saveFailed');
        expect(listCollectedIds()).toEqual([]);
    });

    it('keeps stored stamps that were unreadable at launch', async () => {
        const logError = jest.spyOn(console, 'error').mockImplementation();
        await phone.collectStamp(SPOT);
        phone.environment.disk.isUnreadable = true;
        await phone.restart();
        phone.environment.disk.isUnreadable = false;
        logError.mockRestore();

        await phone.collectStamp(SECOND_SPOT);

        expect(listCollectedIds()).toEqual([SPOT.id, SECOND_SPOT.id]);
    });

    it('keeps a stamp whose spot a content update removed', async () => {
        await phone.collectStamp(SPOT);
        phone.contentServer.setCollection('attractions', STAMP_SPOTS.slice(1));

        await phone.restart();

        expect(listCollectedIds()).toEqual([SPOT.id]);
    });
});

describe('the gift code', () => {
    it('is not requested for an incomplete card', async () => {
        await phone.collectStamps(STAMP_SPOTS.slice(1));

        expect(phone.giftServer.requests).toEqual([]);
    });

    it('arrives on reconnection for a card that was completed offline', async () => {
        phone.gateways.network.setMode('offline');
        await phone.collectStamps();

        phone.gateways.network.setMode('online');
        await flushPromises();

        expect(phone.stampState.gift).toEqual(phone.giftServer.gift);
    });

    it('is requested with the same card id after a failure and a restart', async () => {
        phone.giftServer.errorStatus = 503;
        await phone.collectStamps();

        await phone.restart();

        const [firstRequest, secondRequest] = phone.giftServer.requests;
        expect(secondRequest.cardId).toBe(firstRequest.cardId);
    });

    it('is available offline after a restart', async () => {
        await phone.collectStamps();
        phone.gateways.network.setMode('offline');

        await phone.restart();

        expect(phone.stampState.gift).toEqual(phone.giftServer.gift);
    });

    it('downloads the attractions when the server finds the card incomplete', async () => {
        phone.giftServer.errorStatus = 409;
        phone.contentServer.setCollection('attractions', [
            ...STAMP_SPOTS,
            { ...SPOT, id: 'new-spot' },
        ]);

        await phone.collectStamps();

        expect(await phone.services.content.loadItems('attractions')).toContainEqual(
            expect.objectContaining({ id: 'new-spot' }),
        );
    });
});
