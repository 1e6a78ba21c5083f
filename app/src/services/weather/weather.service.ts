import { DEFAULT_DISTRICT_ID, weatherSchema, type DistrictId, type Weather } from '@waypost/common';

import { findNearestDistrictId } from '../../domain/nearestDistrict';
import { ObservableValue } from '../../domain/observableValue';
import { MINUTE_MS } from '../../domain/time';
import type { Gateways } from '../../gateways/gateways';
import {
    PENDING_RESOURCE,
    type CachedResource,
    type ResourceState,
} from '../content/cachedResource';
import type { ContentService } from '../content/content.service';
import type { LocationService } from '../location/location.service';
import type { SettingsService } from '../settings.service';

export interface WeatherState extends ResourceState<Weather> {
    /** The requested district. Until a request succeeds, `data` can be another district's. */
    districtId: DistrictId;
}

type WeatherDependencies = Pick<Gateways, 'clock' | 'lifecycle'> & {
    content: ContentService;
    locationService: LocationService;
    settings: SettingsService;
};

const REFRESH_INTERVAL_MS = 5 * MINUTE_MS;

export class WeatherService {
    readonly state = new ObservableValue<WeatherState>({
        ...PENDING_RESOURCE,
        districtId: DEFAULT_DISTRICT_ID,
    });
    private readonly resource: CachedResource<Weather>;
    private requestedAtMs = 0;

    constructor(private readonly dependencies: WeatherDependencies) {
        this.resource = dependencies.content.createResource({
            name: 'weather',
            schema: weatherSchema,
            isLarge: false,
            getPath: () =>
                `/weather?district=${this.state.get().districtId}&lang=${dependencies.settings.state.get().language}`,
        });
        this.resource.state.subscribe((resourceState) => this.state.update(resourceState));
    }

    /** The content service makes the first request, and those on foreground entry and reconnection. */
    async initialize(): Promise<void> {
        const { clock, locationService, settings } = this.dependencies;
        this.requestedAtMs = clock.getMonotonicMs();
        this.state.update({ districtId: this.resolveDistrictId() });
        settings.state.subscribe(() => this.updateDistrict());
        locationService.state.subscribe(() => this.updateDistrict());
        await this.resource.load();
    }

    /** Never rejects. */
    refresh(): Promise<void> {
        this.requestedAtMs = this.dependencies.clock.getMonotonicMs();
        return this.resource.refresh();
    }

    /** For a screen that shows the weather to call as time passes. */
    async refreshIfDue(): Promise<void> {
        const { clock, lifecycle } = this.dependencies;
        if (
            lifecycle.isInForeground() &&
            clock.getMonotonicMs() - this.requestedAtMs >= REFRESH_INTERVAL_MS
        ) {
            await this.refresh();
        }
    }

    /** Requests one fix if the district depends on it and there is none. Never prompts or rejects. */
    async locateDistrict(): Promise<void> {
        const { locationService, settings } = this.dependencies;
        if (settings.state.get().districtId === null && !locationService.state.get().lastFix) {
            await locationService.getCurrentFix();
        }
    }

    private updateDistrict(): void {
        const districtId = this.resolveDistrictId();
        if (districtId === this.state.get().districtId) {
            return;
        }
        this.state.update({ districtId, status: 'pending' });
        // Fixes also arrive in the background, where a request would only cost battery.
        if (this.dependencies.lifecycle.isInForeground()) {
            void this.refresh();
        }
    }

    private resolveDistrictId(): DistrictId {
        const { locationService, settings } = this.dependencies;
        const { lastFix } = locationService.state.get();
        return (
            settings.state.get().districtId ??
            (lastFix && findNearestDistrictId(lastFix)) ??
            DEFAULT_DISTRICT_ID
        );
    }
}
