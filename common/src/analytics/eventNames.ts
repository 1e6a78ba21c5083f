export const ACTION_EVENT_NAMES = [
    'app.open',
    'tracking.start',
    'tracking.stop',
    'tracking.expire',
    'recording.start',
    'recording.end',
    'sos.safetyCheck',
    'sos.whistle',
    'sos.flashlight',
    'stamps.collect',
    'stamps.receiveCode',
] as const;

/** `screen.` and a route name of the app. Other routes are not counted. */
export const SCREEN_EVENT_NAMES = [
    'screen.Travel',
    'screen.AlertList',
    'screen.AlertDetail',
    'screen.Weather',
    'screen.Phrasebook',
    'screen.Consulates',
    'screen.Customs',
    'screen.BorderWaits',
    'screen.Outdoor',
    'screen.TrailSearch',
    'screen.TrailDetail',
    'screen.Cycling',
    'screen.CycleRouteDetail',
    'screen.Record',
    'screen.Journal',
    'screen.Tracking',
    'screen.Sos',
    'screen.Info',
    'screen.FirstAid',
    'screen.SafetyGuides',
    'screen.Helplines',
    'screen.NearbyHelp',
    'screen.More',
    'screen.DistrictGuide',
    'screen.ArCamera',
    'screen.StampCard',
    'screen.Settings',
] as const;

export const ERROR_EVENT_NAMES = [
    'error.screenCrash',
    'error.trackingUpload',
    'error.trackingSave',
    'error.recordingSave',
    'error.journalRead',
    'error.locationUpdates',
    'error.pushRegistration',
    'error.contentRefresh',
    'error.safetyCheck',
] as const;

/** Everything that the app may count. An event has a name and no properties. */
export const EVENT_NAMES = [
    ...ACTION_EVENT_NAMES,
    ...SCREEN_EVENT_NAMES,
    ...ERROR_EVENT_NAMES,
] as const;
export type EventName = (typeof EVENT_NAMES)[number];
