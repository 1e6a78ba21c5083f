import { toJpeg, toPng } from 'html-to-image';
import type { View } from 'react-native';

import type { ImageFormat, ViewCaptureGateway } from '../../app/src/gateways/viewCapture.gateway';
import type { FakeEnvironment } from './fakeEnvironment';

/** In the browser preview this draws the view; elsewhere it only records the request. */
export class FakeViewCaptureGateway implements ViewCaptureGateway {
    readonly capturedViews: View[] = [];

    constructor(private readonly environment: FakeEnvironment) {}

    async captureView(view: View, format: ImageFormat = 'png'): Promise<string> {
        this.environment.disk.assertHasSpace();
        this.capturedViews.push(view);
        if (typeof HTMLElement !== 'undefined' && view instanceof HTMLElement) {
            return format === 'png' ? toPng(view, { pixelRatio: 3 }) : toJpeg(view);
        }
        return `file:///cache/capture-${this.capturedViews.length}.${format}`;
    }
}
