import { text } from '@waypost/common';
import { z } from 'zod';

import { describeShape } from './fieldModel';
import { mergeChanges } from './mergeChanges';

const fields = describeShape({ name: text, spaces: z.number() });
const base = { name: { en: 'Base' }, spaces: 1 };

function mergeEdits(localChanges: object, remoteChanges: object) {
    const { values, changes } = mergeChanges(fields, {
        base,
        local: { ...base, ...localChanges },
        remote: { ...base, ...remoteChanges },
    });
    const conflictingChanges = changes.filter(({ isConflicting }) => isConflicting);
    return { values, conflictingKeys: conflictingChanges.map(({ field }) => field.key) };
}

it('combines changes to different fields', () => {
    expect(mergeEdits({ name: { en: 'Local' } }, { spaces: 2 })).toEqual({
        values: { name: { en: 'Local' }, spaces: 2 },
        conflictingKeys: [],
    });
});

it('combines changes to different languages of one text', () => {
    expect(
        mergeEdits({ name: { en: 'Local' } }, { name: { en: 'Base', 'zh-Hant': '名' } }),
    ).toEqual({
        values: { name: { en: 'Local', 'zh-Hant': '名' }, spaces: 1 },
        conflictingKeys: [],
    });
});

it('keeps the typed value of a field that both changed, and reports it', () => {
    expect(mergeEdits({ spaces: '3' }, { spaces: 2 })).toEqual({
        values: { ...base, spaces: '3' },
        conflictingKeys: ['spaces'],
    });
});

it('sees no conflict in the same change', () => {
    expect(mergeEdits({ spaces: '2' }, { spaces: 2 }).conflictingKeys).toEqual([]);
});
