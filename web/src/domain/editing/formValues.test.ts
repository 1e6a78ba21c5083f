import { COLLECTION_NAMES, latitudeSchema, longitudeSchema, text } from '@waypost/common';
import { z } from 'zod';

import { describeShape, listEditableFields, type FieldModel } from './fieldModel';
import { createDraft, createFormValues, isSameDraft, replaceValueAt } from './formValues';

const fields = describeShape({
    title: text,
    note: text.nullable(),
    count: z.number().optional(),
    lat: latitudeSchema.nullable(),
    lng: longitudeSchema.nullable(),
    contact: z.object({ name: z.string(), tags: z.array(z.enum(['a', 'b'])) }).nullable(),
    sections: z.array(z.object({ points: z.array(text).min(1) })),
    extra: z.record(z.string(), z.number()).optional(),
});
const emptyValues = createFormValues(fields, {});

function listKinds(field: FieldModel): string[] {
    if (field.kind === 'list') {
        return listKinds(field.entry);
    }
    return field.kind === 'object' ? field.fields.flatMap(listKinds) : [field.kind];
}

it.each(COLLECTION_NAMES)('asks for no raw JSON in %s', (name) => {
    expect(listEditableFields(name).flatMap(listKinds)).not.toContain('json');
});

it('returns an untouched item unchanged', () => {
    const item = {
        title: { en: 'Title', 'zh-Hant': '標題' },
        note: null,
        count: 0,
        lat: 22.3,
        lng: 114.1,
        contact: { name: 'Name', tags: ['b'] },
        sections: [{ points: [{ en: 'One' }, { en: 'Two' }] }],
        extra: { key: 1 },
    };

    expect(createDraft(fields, createFormValues(fields, item))).toEqual(item);
});

it('stores null for an empty nullable field and omits other empty fields', () => {
    expect(createDraft(fields, emptyValues)).toEqual({
        note: null,
        lat: null,
        lng: null,
        contact: null,
        sections: [],
    });
});

it('drops a translation that is only spaces', () => {
    const values = { ...emptyValues, title: { en: ' Title ', 'zh-Hant': '  ' } };

    expect(createDraft(fields, values).title).toEqual({ en: 'Title' });
});

it.each([
    [' 12.5 ', 12.5],
    ['1,200', '1,200'],
])('converts the typed number %j to %j', (count, expected) => {
    expect(createDraft(fields, { ...emptyValues, count }).count).toBe(expected);
});

it('sees no change in text that was typed and deleted', () => {
    expect(isSameDraft(fields, emptyValues, { ...emptyValues, note: {}, count: '' })).toBe(true);
});

describe('replaceValueAt', () => {
    const values = { title: 'Title', sections: [{ points: ['a', 'b'] }, { points: ['c'] }] };

    it('replaces a value inside nested lists', () => {
        expect(replaceValueAt(values, 'sections.0.points.1', 'x')).toEqual({
            title: 'Title',
            sections: [{ points: ['a', 'x'] }, { points: ['c'] }],
        });
    });

    it('keeps the identity of the other branches', () => {
        const changed = replaceValueAt(values, 'sections.0.points.1', 'x') as typeof values;

        expect(changed.sections[1]).toBe(values.sections[1]);
    });
});
