import type { View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import type { ViewCaptureGateway } from '../viewCapture.gateway';

export class ExpoViewCaptureGateway implements ViewCaptureGateway {
    async captureView(view: View): Promise<string> {
        const location = await captureRef(view, { format: 'png', result: 'tmpfile' });
        // iOS resolves a path where Android resolves a URL.
        return location.startsWith('/') ? `file://${location}` : location;
    }
}
