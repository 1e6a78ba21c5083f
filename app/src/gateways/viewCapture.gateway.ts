import type { View } from 'react-native';

export interface ViewCaptureGateway {
    /**
     * Renders a mounted view to a temporary PNG file and resolves its URL. `view` needs
     * `collapsable={false}`, and must not contain a native map or a camera.
     */
    captureView(view: View): Promise<string>;
}
