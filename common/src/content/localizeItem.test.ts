import { z } from 'zod';

import { createServedSchema, defineItem, text } from './defineItem';
import { localizeItem } from './localizeItem';

const ITEM = {
    id: 'peak',
    name: { en: 'The Peak', 'zh-Hant': '山頂' },
    steps: [{ note: { 'zh-Hant': '小心' } }],
};

it('falls back to the other Chinese script before English', () => {
    expect(localizeItem(ITEM, 'zh-Hans').name).toBe('山頂');
});

it('localizes nested text to the one language that it has', () => {
    expect(localizeItem(ITEM, 'en').steps).toEqual([{ note: '小心' }]);
});

it('adds the other translations of a search field', () => {
    expect(localizeItem(ITEM, 'en', ['name']).searchTerms).toEqual(['山頂']);
});

it('produces an item that the served schema accepts', () => {
    const storedSchema = defineItem({
        name: text,
        steps: z.array(z.object({ note: text.nullable() })),
    });
    const servedItem = localizeItem(ITEM, 'en', ['name']);

    expect(createServedSchema(storedSchema).parse(servedItem)).toEqual(servedItem);
});
