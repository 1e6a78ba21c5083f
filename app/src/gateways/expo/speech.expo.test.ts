import * as Speech from 'expo-speech';

import { setPlaybackAudioMode } from './audio.expo';
import { ExpoSpeechGateway } from './speech.expo';

jest.mock('./audio.expo', () => ({ setPlaybackAudioMode: jest.fn() }));
jest.mock('expo-speech', () => ({
    stop: jest.fn(),
    speak: jest.fn((_text, options) => options.onDone()),
}));

const module = jest.mocked(Speech);
const VOICE = { id: 'ja-jp-x-htm-local', languageTag: 'ja-JP' };

function getCallOrder(mockedFunction) {
    return mockedFunction.mock.invocationCallOrder.at(-1);
}

it('names the voice by its identifier', async () => {
    await new ExpoSpeechGateway().speak('助けて！', VOICE);

    expect(module.speak).toHaveBeenLastCalledWith(
        '助けて！',
        expect.objectContaining({ voice: 'ja-jp-x-htm-local', language: 'ja-JP' }),
    );
});

it('stops the earlier utterance first', async () => {
    await new ExpoSpeechGateway().speak('助けて！', VOICE);

    expect(getCallOrder(module.stop)).toBeLessThan(getCallOrder(module.speak));
});

it('sets the audio mode first', async () => {
    await new ExpoSpeechGateway().speak('助けて！', VOICE);

    expect(getCallOrder(setPlaybackAudioMode)).toBeLessThan(getCallOrder(module.speak));
});

it('rejects when the engine reports an error', async () => {
    module.speak.mockImplementationOnce((_text, options) => options.onError(new Error('no data')));

    await expect(new ExpoSpeechGateway().speak('助けて！', VOICE)).rejects.toThrow('no data');
});
