import type { View } from 'react-native';

export type ImageFormat = 'png' | 'jpg';

export interface ViewCaptureGateway {
    /**
     * Renders a mounted view to a temporary file, a PNG by default, and resolves its URL. The image
     * has the view's size in pixels, whatever its ancestors' transforms, and no location metadata.
     * `view` needs `collapsable={false}`, and must not contain a native map or a camera.
     */
    captureView(view: View, format?: ImageFormat): Promise<string>;
}
