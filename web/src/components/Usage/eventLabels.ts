import {
    ACTION_EVENT_NAMES,
    ERROR_EVENT_NAMES,
    SCREEN_EVENT_NAMES,
    type EventName,
} from '@waypost/common';

import { formatIdentifier } from '../../domain/formatText';

export const EVENT_GROUPS: { title: string; names: readonly EventName[] }[] = [
    { title: 'Actions', names: ACTION_EVENT_NAMES },
    { title: 'Problems', names: ERROR_EVENT_NAMES },
    { title: 'Screen views', names: SCREEN_EVENT_NAMES },
];

/** A screen without an entry is labelled by its route name. */
const EVENT_LABELS: Partial<Record<EventName, string>> = {
    'app.open': 'App opened',
    'tracking.start': 'Hiker tracking started',
    'tracking.stop': 'Hiker tracking stopped',
    'tracking.expire': 'Hiker tracking expired',
    'recording.start': 'Recording started',
    'recording.end': 'Recording ended',
    'sos.safetyCheck': 'Safety check started',
    'sos.whistle': 'Whistle sounded',
    'sos.flashlight': 'Flashlight switched on',
    'stamps.collect': 'Stamp collected',
    'stamps.receiveCode': 'Gift code received',
    'screen.Sos': 'SOS',
    'screen.ArCamera': 'AR camera',
    'error.screenCrash': 'A screen crashed',
    'error.trackingUpload': 'Tracking could not upload',
    'error.trackingSave': 'Tracking could not save',
    'error.recordingSave': 'Recording could not save',
    'error.journalRead': 'Journal could not be read',
    'error.locationUpdates': 'Background location refused',
    'error.pushRegistration': 'Push registration failed',
    'error.contentRefresh': 'Lists could not refresh',
    'error.safetyCheck': 'Safety check could not open',
};

export function getEventLabel(name: EventName): string {
    return EVENT_LABELS[name] ?? formatIdentifier(name.replace('screen.', ''));
}
