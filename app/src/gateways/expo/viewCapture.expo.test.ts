import type { View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { ExpoViewCaptureGateway } from './viewCapture.expo';

jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

it.each(['/tmp/image.png', 'file:///tmp/image.png'])(
    'resolves a file URL when the module resolves %s',
    async (location) => {
        jest.mocked(captureRef).mockResolvedValue(location);

        const fileUri = await new ExpoViewCaptureGateway().captureView({} as View);

        expect(fileUri).toBe('file:///tmp/image.png');
    },
);

it('captures a JPEG on request', async () => {
    jest.mocked(captureRef).mockResolvedValue('file:///tmp/image.jpg');

    await new ExpoViewCaptureGateway().captureView({} as View, 'jpg');

    expect(captureRef).toHaveBeenLastCalledWith({}, expect.objectContaining({ format: 'jpg' }));
});
