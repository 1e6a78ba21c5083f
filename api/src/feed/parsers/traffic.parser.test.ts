import { createTrafficMessage, createTrafficNews } from '../../../../test/fixtures/feeds';
import { FeedFormatError } from './parseJsonFeed';
import { parseTrafficNews } from './traffic.parser';

function parseMessage(overrides: Record<string, string> = {}) {
    return parseTrafficNews(createTrafficNews([createTrafficMessage(overrides)]))[0];
}

describe('parseTrafficNews', () => {
    it('titles an incident with its road in three languages', () => {
        expect(parseMessage()?.title).toEqual({
            en: 'Traffic news: Nathan Road',
            'zh-Hant': '交通消息：彌敦道',
            'zh-Hans': '交通消息：弥敦道',
        });
    });

    it('gives a message without a road the general title', () => {
        const alert = parseMessage({ EngText: 'Extra trains will run.' });

        expect(alert?.title.en).toBe('Special traffic news');
    });

    it('decodes entities and drops blank lines', () => {
        const alert = parseMessage({ EngText: 'See the company&#039;s website. \n\n Thank you. ' });

        expect(alert?.body.en).toBe("See the company's website.\nThank you.");
    });

    it('keeps a message whose CurrentStatus is 3', () => {
        expect(parseMessage({ CurrentStatus: '3' })?.id).toBe('traffic-1001');
    });

    it.each([
        ['an empty body', ''],
        ['a truncated document', createTrafficNews().replace('</body>', '<message><msgID>2')],
        ['a document without its end tag', createTrafficNews().replace('</body>', '')],
        ['an error page', '<html><body>Service unavailable</body></html>'],
        ['an empty page', '<html><body/></html>'],
        ['a body of text', '<body>Service unavailable</body>'],
        ['a message without an id', createTrafficNews([createTrafficMessage({ msgID: '' })])],
    ])('rejects %s', (_description, text) => {
        expect(() => parseTrafficNews(text)).toThrow(FeedFormatError);
    });
});
