import type { i18n as I18n } from 'i18next';

import type { Gateways } from '../gateways/gateways';
import { createI18n } from '../i18n/createI18n';
import { matchLanguage } from '../i18n/matchLanguage';
import { AlertService } from './alerts/alert.service';
import { AnalyticsService } from './analytics/analytics.service';
import { ApiClient } from './apiClient';
import { ContentService } from './content/content.service';
import { Formatter } from './formatter';
import { JournalService } from './journal/journal.service';
import { LocationService } from './location/location.service';
import { TileService } from './map/tile.service';
import { PhrasebookService } from './phrasebook/phrasebook.service';
import { PushService } from './push/push.service';
import { RecordingService } from './recording/recording.service';
import { SettingsService } from './settings.service';
import { FlashlightService } from './sos/flashlight.service';
import { SosService } from './sos/sos.service';
import { WhistleService } from './sos/whistle.service';
import { StampService } from './stamps/stamp.service';
import { TrackingService } from './tracking/tracking.service';
import { WeatherService } from './weather/weather.service';

/** The services whose `state` the store mirrors. */
export interface StatefulServices {
    settings: SettingsService;
    content: ContentService;
    locationService: LocationService;
    alerts: AlertService;
    pushService: PushService;
    weather: WeatherService;
    tiles: TileService;
    tracking: TrackingService;
    journal: JournalService;
    recording: RecordingService;
    sos: SosService;
    whistle: WhistleService;
    flashlight: FlashlightService;
    phrasebook: PhrasebookService;
    stamps: StampService;
    analytics: AnalyticsService;
}

export interface Services extends StatefulServices {
    gateways: Gateways;
    i18n: I18n;
    /** Resolves when every service has read its stored state. Never waits for the network. */
    initialization: Promise<void>;
}

/** A service that cannot read its state must not stop the others, least of all SOS. */
async function initializeServices(services: { initialize(): Promise<void> }[]): Promise<void> {
    await Promise.all(
        services.map((service) =>
            service.initialize().catch((error: unknown) => console.error(error)),
        ),
    );
}

/** Creates and starts the use cases. They need no React tree, so the location task runs them too. */
export function createServices(gateways: Gateways): Services {
    const i18n = createI18n(matchLanguage(gateways.system.getLanguageTags()));
    const apiClient = new ApiClient(gateways);
    const settings = new SettingsService({ ...gateways, i18n });
    const base = { ...gateways, apiClient, formatter: new Formatter(i18n), i18n, settings };
    const content = new ContentService(base);
    const locationService = new LocationService(base);
    const core = { ...base, content, locationService };

    const alerts = new AlertService(core);
    const tracking = new TrackingService(core);
    const journal = new JournalService(core);
    const features = {
        alerts,
        pushService: new PushService({ ...core, alerts }),
        weather: new WeatherService(core),
        tiles: new TileService(core),
        tracking,
        journal,
        recording: new RecordingService({ ...core, journal }),
        sos: new SosService(core),
        whistle: new WhistleService(core),
        flashlight: new FlashlightService(core),
        phrasebook: new PhrasebookService(core),
        stamps: new StampService(core),
    };
    const analytics = new AnalyticsService({ ...core, ...features });

    async function initializeInOrder(): Promise<void> {
        await initializeServices([settings]);
        await initializeServices(Object.values(features));
        // Location starts last, when tracking and recording know whether they need fixes.
        await initializeServices([locationService, content, analytics]);
    }

    return {
        gateways,
        i18n,
        settings,
        content,
        locationService,
        analytics,
        ...features,
        initialization: initializeInOrder(),
    };
}
