import type { View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import type { ImageFormat, ViewCaptureGateway } from '../viewCapture.gateway';

const JPEG_QUALITY = 0.92;

export class ExpoViewCaptureGateway implements ViewCaptureGateway {
    async captureView(view: View, format: ImageFormat = 'png'): Promise<string> {
        const location = await captureRef(view, {
            format,
            quality: JPEG_QUALITY,
            result: 'tmpfile',
        });
        // iOS resolves a path where Android resolves a URL.
        return location.startsWith('/') ? `file://${location}` : location;
    }
}
