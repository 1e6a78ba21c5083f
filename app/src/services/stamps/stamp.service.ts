import {
    giftSchema,
    isCardComplete,
    isStampSpot,
    type Attraction,
    type GiftRequest,
} from '@waypost/common';
import { Mutex } from 'async-mutex';

import { ObservableValue } from '../../domain/observableValue';
import { assessFix, type FixAssessment } from '../../domain/stamps/assessFix';
import type { Gateways } from '../../gateways/gateways';
import { EMPTY_STAMP_CARD, STAMP_CARD_FORMAT, type StampCard } from '../../storage/stamps.storage';
import { StoredValue } from '../../storage/storedValue';
import type { ApiClient } from '../apiClient';
import type { ContentService } from '../content/content.service';
import { generateId } from '../generateId';
import type { LocationService } from '../location/location.service';

export interface StampState extends Pick<StampCard, 'stamps' | 'gift'> {
    /** True while the stored card cannot be read, so `stamps` may be incomplete. */
    hasReadFailure: boolean;
    giftRequestStatus: 'idle' | 'pending' | 'failed';
}

export type CollectResult =
    'collected' | 'alreadyCollected' | 'saveFailed' | Exclude<FixAssessment, 'valid'>;

type StampDependencies = Pick<
    Gateways,
    'clock' | 'keyValueStorage' | 'lifecycle' | 'network' | 'system'
> & { apiClient: ApiClient; content: ContentService; locationService: LocationService };

export class StampService {
    readonly state = new ObservableValue<StampState>({
        stamps: [],
        gift: null,
        hasReadFailure: false,
        giftRequestStatus: 'idle',
    });
    private readonly storedCard: StoredValue<StampCard>;
    private readonly storageMutex = new Mutex();
    private readonly giftMutex = new Mutex();

    constructor(private readonly dependencies: StampDependencies) {
        this.storedCard = new StoredValue(dependencies.keyValueStorage, STAMP_CARD_FORMAT);
    }

    async initialize(): Promise<void> {
        const { lifecycle, network } = this.dependencies;
        const requestMissingGift = (): void => {
            const { stamps, gift } = this.state.get();
            if (stamps.length > 0 && !gift && lifecycle.isInForeground()) {
                void this.refreshGift();
            }
        };
        lifecycle.onForegroundChange(requestMissingGift);
        network.onReconnect(requestMissingGift);
        await this.loadCard();
        requestMissingGift();
    }

    /** Needs no network. Never rejects. */
    async collectStamp(spot: Pick<Attraction, 'id' | 'lat' | 'lng'>): Promise<CollectResult> {
        const assessment = await this.verifyPosition(spot);
        if (assessment !== 'valid') {
            return assessment;
        }
        const result = await this.addStamp(spot.id).catch(() => 'saveFailed' as const);
        if (result === 'collected') {
            void this.refreshGift();
        }
        return result;
    }

    /** Gets the code of a complete card, or learns that its code was redeemed. Never rejects. */
    refreshGift(): Promise<void> {
        return this.giftMutex.runExclusive(async () => {
            const isSuccessful = await this.requestGift().catch(() => false);
            this.state.update({ giftRequestStatus: isSuccessful ? 'idle' : 'failed' });
        });
    }

    /** A watch can pause while the phone stands still, so a failing fix is requested anew. */
    private async verifyPosition(spot: Pick<Attraction, 'lat' | 'lng'>): Promise<FixAssessment> {
        const { clock, locationService } = this.dependencies;
        if (assessFix(locationService.state.get().lastFix, spot, clock.getTimeMs()) === 'valid') {
            return 'valid';
        }
        const fix = await locationService.getCurrentFix();
        return assessFix(fix, spot, clock.getTimeMs());
    }

    private addStamp(attractionId: string): Promise<CollectResult> {
        return this.storageMutex.runExclusive(async () => {
            const card = await this.loadCard();
            if (card.stamps.some((stamp) => stamp.attractionId === attractionId)) {
                return 'alreadyCollected';
            }
            const collectedAt = new Date(this.dependencies.clock.getTimeMs()).toISOString();
            await this.saveCard({
                ...card,
                stamps: [...card.stamps, { attractionId, collectedAt }],
            });
            return 'collected';
        });
    }

    /** Resolves false when a needed request failed. */
    private async requestGift(): Promise<boolean> {
        const { apiClient, content } = this.dependencies;
        const body = await this.storageMutex.runExclusive(() => this.prepareGiftRequest());
        if (!body) {
            return true;
        }
        this.state.update({ giftRequestStatus: 'pending' });
        const result = await apiClient.sendRequest({
            method: 'POST',
            path: '/gift-codes',
            body,
            responseSchema: giftSchema,
        });
        if (result.kind === 'success') {
            await this.storageMutex.runExclusive(async () =>
                this.saveCard({ ...(await this.loadCard()), gift: result.data }),
            );
        } else if (result.kind === 'problem' && result.problem.status === 409) {
            // The server has a stamp spot that this phone has not downloaded.
            await content.getCollection('attractions').refresh();
        }
        return result.kind === 'success';
    }

    /** Resolves null for a card that has never been complete, and for a redeemed one. */
    private async prepareGiftRequest(): Promise<GiftRequest | null> {
        const { content, system } = this.dependencies;
        const card = await this.loadCard();
        const attractionIds = card.stamps.map(({ attractionId }) => attractionId);
        if (card.cardId) {
            return card.gift?.redeemedAt ? null : { cardId: card.cardId, attractionIds };
        }
        const spots = (await content.loadItems('attractions')).filter(isStampSpot);
        if (!isCardComplete(spots, attractionIds)) {
            return null;
        }
        const cardId = generateId(system);
        await this.saveCard({ ...card, cardId });
        return { cardId, attractionIds };
    }

    /** Rejects on a read error, so that a later write cannot replace stamps with an empty card. */
    private async loadCard(): Promise<StampCard> {
        try {
            const card = (await this.storedCard.read()) ?? EMPTY_STAMP_CARD;
            this.state.update({ stamps: card.stamps, gift: card.gift, hasReadFailure: false });
            return card;
        } catch (error) {
            this.state.update({ hasReadFailure: true });
            throw error;
        }
    }

    private async saveCard(card: StampCard): Promise<void> {
        await this.storedCard.write(card);
        this.state.update({ stamps: card.stamps, gift: card.gift });
    }
}
