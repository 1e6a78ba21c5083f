import { createNavigationContainerRef } from '@react-navigation/native';
import { calculateLineLengthM, type Coordinate } from '@waypost/common';
import type { ComponentProps } from 'react';

import type { App } from '../../app/App';
import type { Fix } from '../../app/src/domain/fix';
import { ObservableValue } from '../../app/src/domain/observableValue';
import { SECOND_MS } from '../../app/src/domain/time';
import { ExpoHttpGateway } from '../../app/src/gateways/expo/http.expo';
import { createFakeViewGateways, type FakeViewGateways } from '../gateways/createFakeViewGateways';
import { FakePhone } from '../gateways/fakePhone';
import type { FixFields } from '../gateways/location.fake';
import type { ScriptedAlert } from '../gateways/push.fake';

declare global {
    interface Window {
        /** Lets the control panel and the browser tests drive the phone. */
        waypost: PreviewPhone;
    }
}

const TICK_INTERVAL_MS = 40;
const STEP_LENGTH_M = 0.75;

/** A stand-in phone whose clock follows real time and whose requests reach the real API. */
export class PreviewPhone extends FakePhone {
    /** The props of `App`; `appProps` is null before the first launch. */
    readonly process = new ObservableValue<{
        launchCount: number;
        appProps: ComponentProps<typeof App> | null;
    }>({ launchCount: 0, appProps: null });
    navigationRef = createNavigationContainerRef();
    viewGateways: FakeViewGateways = createFakeViewGateways(this.environment);
    /** How many times as fast as real time the clock runs. */
    clockRate = 1;
    /** Reported once a second, as by a phone that lies still. */
    position: FixFields | null = null;
    /** The fixes that remain of a replay, timed on the phone's clock. */
    pendingFixes: Fix[] = [];
    private lastReportMs = 0;

    constructor(apiBaseUrl: string) {
        super({ apiBaseUrl }, Date.now());
        const http = new ExpoHttpGateway();
        this.environment.servers.push({ handleRequest: (request) => http.sendRequest(request) });
        this.gateways.system.languageTags = [...navigator.languages];
        void this.runClock();
    }

    override async launch(): Promise<void> {
        await super.launch();
        const { services, viewGateways, navigationRef } = this;
        this.process.set({
            launchCount: this.process.get().launchCount + 1,
            appProps: { services, viewGateways, navigationRef },
        });
    }

    override kill(options?: { relaunchInForeground?: boolean }): void {
        super.kill(options);
        this.gateways.system.languageTags = [...navigator.languages];
        this.navigationRef = createNavigationContainerRef();
        this.viewGateways = createFakeViewGateways(this.environment);
    }

    /** Delivers the pushes that the development API sends. */
    listenForPushes(): void {
        const pushes = new EventSource(`${this.gateways.config.apiBaseUrl}/dev/pushes`);
        pushes.onmessage = ({ data }: MessageEvent<string>) => {
            if (this.environment.network.mode === 'online') {
                this.gateways.push.emitAlert(JSON.parse(data) as ScriptedAlert);
            }
        };
    }

    setClockRate(clockRate: number): void {
        this.clockRate = clockRate;
    }

    async moveTo(position: Coordinate & Partial<Fix>): Promise<void> {
        this.position = position;
        this.lastReportMs = this.environment.clock.getTimeMs();
        await this.gateways.location.setPosition(position);
    }

    /** Reports `fixes` with their own spacing in time, starting now. */
    startReplay(fixes: readonly Fix[]): void {
        const shiftMs = this.environment.clock.getTimeMs() - (fixes[0]?.t ?? 0);
        this.position = null;
        this.pendingFixes = fixes.map((fix) => ({ ...fix, t: fix.t + shiftMs }));
    }

    private async runClock(): Promise<never> {
        let previousTickMs = performance.now();
        for (;;) {
            await new Promise((resolve) => setTimeout(resolve, TICK_INTERVAL_MS));
            const tickMs = performance.now();
            await this.environment.clock.advance(
                Math.round((tickMs - previousTickMs) * this.clockRate),
            );
            previousTickMs = tickMs;
            this.reportPosition();
        }
    }

    private reportPosition(): void {
        const nowMs = this.environment.clock.getTimeMs();
        const dueFixes = this.pendingFixes.filter((fix) => fix.t <= nowMs);
        const lastDueFix = dueFixes.at(-1);
        if (lastDueFix) {
            this.pendingFixes = this.pendingFixes.slice(dueFixes.length);
            const distanceM = calculateLineLengthM([this.position ?? lastDueFix, ...dueFixes]);
            this.gateways.pedometer.addSteps(Math.round(distanceM / STEP_LENGTH_M));
            this.position = { lat: lastDueFix.lat, lng: lastDueFix.lng };
            void this.gateways.location.emitFixes(dueFixes);
        } else if (
            this.position &&
            this.pendingFixes.length === 0 &&
            Math.abs(nowMs - this.lastReportMs) >= SECOND_MS
        ) {
            void this.moveTo(this.position);
        }
    }
}
