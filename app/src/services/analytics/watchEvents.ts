import type { EventName } from '@waypost/common';

import type { ObservableValue } from '../../domain/observableValue';
import type { ContentService } from '../content/content.service';
import type { JournalService } from '../journal/journal.service';
import type { LocationService } from '../location/location.service';
import type { PushService } from '../push/push.service';
import type { RecordingService } from '../recording/recording.service';
import type { FlashlightService } from '../sos/flashlight.service';
import type { SosService } from '../sos/sos.service';
import type { WhistleService } from '../sos/whistle.service';
import type { StampService } from '../stamps/stamp.service';
import type { TrackingService } from '../tracking/tracking.service';

export interface EventSources {
    content: ContentService;
    flashlight: FlashlightService;
    journal: JournalService;
    locationService: LocationService;
    pushService: PushService;
    recording: RecordingService;
    sos: SosService;
    stamps: StampService;
    tracking: TrackingService;
    whistle: WhistleService;
}

/** Reports an event each time that its condition becomes true. Only the name leaves this file. */
export function watchEvents(sources: EventSources, onEvent: (name: EventName) => void): void {
    function watchState<State extends object>(
        { state }: { state: ObservableValue<State> },
        name: EventName,
        hasOccurred: (current: State, previous: State) => boolean,
    ): void {
        let previous = state.get();
        state.subscribe((current) => {
            if (hasOccurred(current, previous)) {
                onEvent(name);
            }
            previous = current;
        });
    }

    function watchCondition<State extends object>(
        source: { state: ObservableValue<State> },
        name: EventName,
        isMet: (state: State) => boolean,
    ): void {
        watchState(source, name, (current, previous) => isMet(current) && !isMet(previous));
    }

    const { content, flashlight, journal, locationService, pushService } = sources;
    const { recording, sos, stamps, tracking, whistle } = sources;

    watchCondition(tracking, 'tracking.start', ({ status }) => status === 'active');
    watchCondition(tracking, 'tracking.stop', ({ status }) => status === 'stopped');
    watchCondition(tracking, 'tracking.expire', ({ status }) => status === 'expired');
    watchCondition(recording, 'recording.start', ({ activity }) => activity !== null);
    watchCondition(recording, 'recording.end', ({ activity }) => activity === null);
    watchState(
        sos,
        'sos.safetyCheck',
        (current, previous) => current.lastCheck !== previous.lastCheck,
    );
    watchCondition(whistle, 'sos.whistle', ({ isOn }) => isOn);
    watchCondition(flashlight, 'sos.flashlight', ({ source }) => source !== null);
    watchCondition(stamps, 'stamps.receiveCode', ({ gift }) => gift !== null);
    watchState(
        stamps,
        'stamps.collect',
        (current, previous) => current.stamps.length > previous.stamps.length,
    );

    watchCondition(tracking, 'error.trackingUpload', ({ session }) =>
        Boolean(session?.hasUploadFailure),
    );
    watchCondition(tracking, 'error.trackingSave', (state) => state.hasSaveFailure);
    watchCondition(recording, 'error.recordingSave', (state) => state.hasStorageFailure);
    watchCondition(journal, 'error.journalRead', ({ status }) => status === 'failed');
    watchCondition(locationService, 'error.locationUpdates', (state) => state.hasUpdateFailure);
    watchCondition(pushService, 'error.pushRegistration', (state) => state.hasRegistrationFailed);
    watchCondition(
        sos,
        'error.safetyCheck',
        (state) => state.lastCheck?.isComposerOpened === false,
    );
    watchCondition(content, 'error.contentRefresh', (collections) =>
        Object.values(collections).some(({ status }) => status === 'failed'),
    );
}
