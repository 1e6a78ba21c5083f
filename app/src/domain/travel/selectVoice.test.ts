import { selectVoice } from './selectVoice';

function createVoices(...languageTags: string[]) {
    return languageTags.map((languageTag) => ({ id: languageTag, languageTag }));
}

it.each([
    ['yue', 'yue-HK'],
    ['yue', 'zh-HK'],
    ['fil', 'tl-PH'],
    ['id', 'in_ID'],
    ['ar', 'ar-001'],
] as const)('speaks %s with a %s voice', (languageCode, languageTag) => {
    expect(selectVoice(createVoices('en-US', languageTag), languageCode)?.id).toBe(languageTag);
});

it.each([
    ['yue', 'zh-CN'],
    ['cmn', 'zh-HK'],
    ['ko', 'kok-IN'],
] as const)('does not speak %s with a %s voice', (languageCode, languageTag) => {
    expect(selectVoice(createVoices(languageTag), languageCode)).toBeNull();
});

it('prefers the region that the phrases were written for', () => {
    expect(selectVoice(createVoices('pt-BR', 'pt-PT'), 'pt')?.id).toBe('pt-PT');
});

it('prefers a voice that works offline', () => {
    const voices = ['ja-jp-x-htm-network', 'ja-jp-x-htm-local'].map((id) => ({
        id,
        languageTag: 'ja-JP',
    }));

    expect(selectVoice(voices, 'ja')?.id).toBe('ja-jp-x-htm-local');
});
