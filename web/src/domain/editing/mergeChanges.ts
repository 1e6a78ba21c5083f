import { LANGUAGES, type LocalizedText } from '@waypost/common';

import type { FieldModel } from './fieldModel';
import { isSameDraft, type FormValues } from './formValues';

export interface Versions<Value> {
    /** What the editor opened. */
    base: Value;
    /** What the editor has typed. */
    local: Value;
    /** What someone else has saved since. */
    remote: Value;
}

export interface RemoteChange {
    field: FieldModel;
    baseValue: unknown;
    remoteValue: unknown;
    /** True when the editor's different value was kept instead of `remoteValue`. */
    isConflicting: boolean;
}

export interface MergeResult {
    values: FormValues;
    changes: RemoteChange[];
}

/** Each language merges separately, so that a translator and an author do not conflict. */
function mergeText({ base, local, remote }: Versions<LocalizedText | null>): {
    value: LocalizedText;
    isConflicting: boolean;
} {
    const value: LocalizedText = {};
    let isConflicting = false;
    for (const language of LANGUAGES) {
        const isLocalChanged = local?.[language] !== base?.[language];
        const isRemoteChanged = remote?.[language] !== base?.[language];
        const translation = (isLocalChanged ? local : remote)?.[language];
        isConflicting ||= isRemoteChanged && translation !== remote?.[language];
        if (translation !== undefined) {
            value[language] = translation;
        }
    }
    return { value, isConflicting };
}

function mergeField(
    field: FieldModel,
    { base, local, remote }: Versions<FormValues>,
): { value: unknown; isConflicting: boolean } {
    const { key } = field;
    if (field.kind === 'text') {
        const texts = { base: base[key], local: local[key], remote: remote[key] };
        return mergeText(texts as Versions<LocalizedText | null>);
    }
    return isSameDraft([field], base, local)
        ? { value: remote[key], isConflicting: false }
        : { value: local[key], isConflicting: !isSameDraft([field], local, remote) };
}

/** Takes over the remote changes, except where the editor has changed the same field. */
export function mergeChanges(fields: FieldModel[], versions: Versions<FormValues>): MergeResult {
    const { base, local, remote } = versions;
    const values = { ...local };
    const changes: RemoteChange[] = [];
    for (const field of fields.filter((candidate) => !isSameDraft([candidate], base, remote))) {
        const { value, isConflicting } = mergeField(field, versions);
        values[field.key] = value;
        changes.push({
            field,
            baseValue: base[field.key],
            remoteValue: remote[field.key],
            isConflicting,
        });
    }
    return { values, changes };
}
