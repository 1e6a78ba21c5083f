import { useMutation } from '@tanstack/react-query';
import {
    createDraftSchema,
    editableItemSchema,
    EDITING_PATHS,
    type CollectionName,
} from '@waypost/common';
import { useCallback, useMemo, useState } from 'react';

import { getFieldErrors, hasStatus, requestJson, sendRequest } from '../../api/apiClient';
import { fetchItem, type VersionedItem } from '../../api/editing.api';
import { listEditableFields, type FieldModel } from '../../domain/editing/fieldModel';
import {
    createDraft,
    createFormValues,
    isSameDraft,
    replaceValueAt,
    type FormValues,
} from '../../domain/editing/formValues';
import { mergeChanges, type RemoteChange } from '../../domain/editing/mergeChanges';
import { validateForm, type FieldErrors } from '../../domain/validateForm';

/** A constant, so that inputs do not render again while the form is valid. */
const NO_ERRORS: FieldErrors = {};

/** `restore` saves an item again that someone else has removed. */
export type EditAction = 'save' | 'restore' | 'remove';

export interface ItemEditor {
    /** The version that the next save replaces; null for a new item. */
    base: VersionedItem | null;
    fields: FieldModel[];
    values: FormValues;
    errors: FieldErrors;
    isDirty: boolean;
    /** What someone else changed; null unless the last attempt met a newer version. */
    remoteChanges: RemoteChange[] | null;
    /** A failure that belongs to no field. */
    failure: Error | null;
    pendingAction: EditAction | null;
    /** `path` is dotted, such as `sections.0.heading`. */
    changeField: (path: string, value: unknown) => void;
    runAction: (action: EditAction) => void;
}

/** The API prefixes each path with the request's `item` property. */
function getServerErrors(error: unknown): FieldErrors {
    return Object.fromEntries(
        Object.entries(getFieldErrors(error)).map(([path, message]) => [
            path.replace(/^item\./, ''),
            message,
        ]),
    );
}

function sendAction(
    action: EditAction,
    name: CollectionName,
    base: VersionedItem | null,
    item: object,
): Promise<unknown> {
    if (!base || action === 'restore') {
        const options = { method: 'POST', body: { item } } as const;
        return requestJson(EDITING_PATHS.getItemsPath(name), editableItemSchema, options);
    }
    const { version } = base;
    const path = EDITING_PATHS.getItemPath(name, base.item.id);
    return action === 'remove'
        ? sendRequest(path, { method: 'DELETE', query: { version } })
        : requestJson(path, editableItemSchema, { method: 'PUT', body: { item, version } });
}

export function useItemEditor(
    name: CollectionName,
    openedItem: VersionedItem | null,
    onDone: (action: EditAction) => void,
): ItemEditor {
    const isNew = openedItem === null;
    const fields = useMemo(
        () => listEditableFields(name).filter(({ key }) => isNew || key !== 'id'),
        [name, isNew],
    );
    const draftSchema = useMemo(() => createDraftSchema(name), [name]);
    const [base, setBase] = useState(openedItem);
    const baseValues = createFormValues(fields, base?.item ?? {});
    const [values, setValues] = useState(baseValues);
    const [isValidating, setIsValidating] = useState(false);
    const [remoteChanges, setRemoteChanges] = useState<RemoteChange[] | null>(null);

    const draft = { id: base?.item.id, ...createDraft(fields, values) };
    const draftErrors = validateForm(draftSchema, draft);

    function rebaseOnto(latest: VersionedItem): void {
        const remote = createFormValues(fields, latest.item);
        const merged = mergeChanges(fields, { base: baseValues, local: values, remote });
        setBase(latest);
        setValues(merged.values);
        setRemoteChanges(merged.changes);
    }

    const mutation = useMutation({
        mutationFn: async (action: EditAction) => {
            try {
                await sendAction(action, name, base, draft);
                onDone(action);
            } catch (error) {
                if (!base || !hasStatus(error, 409)) {
                    throw error;
                }
                rebaseOnto(await fetchItem(name, base.item.id));
            }
        },
    });
    const serverErrors = getServerErrors(mutation.error);
    const hasServerErrors = Object.keys(serverErrors).length > 0;
    const errors = { ...serverErrors, ...(isValidating && draftErrors) };

    const resetMutation = mutation.reset;
    const changeField = useCallback(
        (path: string, value: unknown) => {
            setValues((current) => replaceValueAt(current, path, value) as FormValues);
            if (hasServerErrors) {
                resetMutation();
            }
        },
        [hasServerErrors, resetMutation],
    );

    return {
        base,
        fields,
        values,
        errors: Object.keys(errors).length > 0 ? errors : NO_ERRORS,
        isDirty: !isSameDraft(fields, baseValues, values),
        remoteChanges,
        failure: hasServerErrors ? null : mutation.error,
        pendingAction: mutation.isPending ? mutation.variables : null,
        changeField,
        runAction: (action) => {
            setIsValidating(action !== 'remove');
            if (action === 'remove' || Object.keys(draftErrors).length === 0) {
                mutation.mutate(action);
            }
        },
    };
}
