import { toPng } from 'html-to-image';
import type { View } from 'react-native';

import type { ViewCaptureGateway } from '../../app/src/gateways/viewCapture.gateway';
import type { FakeEnvironment } from './fakeEnvironment';

/** In the browser preview this draws the view; elsewhere it only records the request. */
export class FakeViewCaptureGateway implements ViewCaptureGateway {
    readonly capturedViews: View[] = [];

    constructor(private readonly environment: FakeEnvironment) {}

    async captureView(view: View): Promise<string> {
        this.environment.disk.assertHasSpace();
        this.capturedViews.push(view);
        return typeof HTMLElement !== 'undefined' && view instanceof HTMLElement
            ? toPng(view, { pixelRatio: 3 })
            : `file:///cache/capture-${this.capturedViews.length}.png`;
    }
}
