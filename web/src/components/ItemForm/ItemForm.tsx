import { Button, Stack } from '@mantine/core';
import { mdiTrashCanOutline } from '@mdi/js';
import { useIsMutating } from '@tanstack/react-query';
import type { CollectionName } from '@waypost/common';
import type { FormEvent, ReactElement } from 'react';
import { Link, useLocation, useNavigate } from 'react-router';

import { hasStatus } from '../../api/apiClient';
import { invalidateContent, type VersionedItem } from '../../api/editing.api';
import { COLLECTION_INFO } from '../../domain/editing/collectionInfo';
import type { FieldModel } from '../../domain/editing/fieldModel';
import { getItemTitle } from '../../domain/editing/formatValue';
import { capitalizeText, formatCount } from '../../domain/formatText';
import { formatDateTime } from '../../domain/formatTime';
import {
    ActionBar,
    confirmAction,
    Icon,
    Notice,
    PageHeader,
    Panel,
    showSuccessToast,
    useUnsavedChangesGuard,
    WITHOUT_GUARD,
} from '../ui';
import { ConflictPanel } from './ConflictPanel';
import { FieldList } from './FieldInput';
import { PHOTO_MUTATION_KEY } from './PhotoInput';
import { ReadOnlyPanel } from './ReadOnlyPanel';
import classes from './style.module.css';
import { useItemEditor, type EditAction } from './useItemEditor';

const MAP_KINDS: FieldModel['kind'][] = ['location', 'path', 'geometry'];

function describeLastChange(item: VersionedItem | null): string {
    if (!item) {
        return 'Fields marked * are required. One language is enough for a text.';
    }
    const author = item.editedBy ? `Edited by ${item.editedBy}` : 'Imported';
    return `${author} on ${formatDateTime(item.updatedAt)}`;
}

/** Runs after React has rendered the errors. */
function scrollToFirstError(form: HTMLFormElement): void {
    requestAnimationFrame(() =>
        form.querySelector('.mantine-InputWrapper-error')?.scrollIntoView({ block: 'center' }),
    );
}

interface ItemFormProps {
    name: CollectionName;
    /** Null adds a new item. */
    openedItem: VersionedItem | null;
}

/** The form of every collection, generated from the collection's schema. */
export function ItemForm({ name, openedItem }: ItemFormProps): ReactElement {
    const { title, itemName } = COLLECTION_INFO[name];
    const navigate = useNavigate();
    // The query string holds the list's search and page.
    const listPath = `/content/${name}${useLocation().search}`;
    const isUploading = useIsMutating({ mutationKey: PHOTO_MUTATION_KEY }) > 0;
    const editor = useItemEditor(name, openedItem, finishEditing);
    const { base, fields, values, errors, failure, pendingAction } = editor;
    useUnsavedChangesGuard(editor.isDirty);

    function finishEditing(action: EditAction): void {
        showSuccessToast(
            `${capitalizeText(itemName)} ${action === 'remove' ? 'removed' : 'saved'}`,
        );
        void invalidateContent();
        void navigate(listPath, WITHOUT_GUARD);
    }

    function submitForm(event: FormEvent<HTMLFormElement>): void {
        event.preventDefault();
        editor.runAction('save');
        scrollToFirstError(event.currentTarget);
    }

    async function removeItem(): Promise<void> {
        const isConfirmed = await confirmAction({
            title: `Remove this ${itemName}?`,
            message: 'It disappears from the app, and an import does not bring it back by itself.',
            confirmLabel: 'Remove',
            isDestructive: true,
        });
        if (isConfirmed) {
            editor.runAction('remove');
        }
    }

    function renderPanel(panelFields: FieldModel[]): ReactElement | false {
        return (
            panelFields.length > 0 && (
                <Panel>
                    <FieldList
                        fields={panelFields}
                        values={values}
                        errors={errors}
                        onChangeAt={editor.changeField}
                    />
                </Panel>
            )
        );
    }

    const errorCount = Object.keys(errors).length;
    const restoreButton = hasStatus(failure, 404) && (
        <Button variant="default" onClick={() => editor.runAction('restore')}>
            Restore with my changes
        </Button>
    );
    return (
        <>
            <PageHeader
                title={base ? getItemTitle(name, base.item) : `New ${itemName}`}
                description={describeLastChange(base)}
                back={{ to: listPath, label: title }}
                actions={
                    base && (
                        <Button
                            variant="light"
                            color="red"
                            leftSection={<Icon path={mdiTrashCanOutline} />}
                            loading={pendingAction === 'remove'}
                            onClick={removeItem}
                        >
                            Remove
                        </Button>
                    )
                }
            />
            {base && editor.remoteChanges && (
                <ConflictPanel
                    key={base.version}
                    latest={base}
                    changes={editor.remoteChanges}
                    onTakeValue={editor.changeField}
                />
            )}
            <Stack renderRoot={(props) => <form {...props} noValidate onSubmit={submitForm} />}>
                {/* Input during a request would be lost when the request ends. */}
                <div className={classes.columns} inert={pendingAction !== null}>
                    {renderPanel(fields.filter(({ kind }) => !MAP_KINDS.includes(kind)))}
                    <div className={classes.sideColumn}>
                        {renderPanel(fields.filter(({ kind }) => MAP_KINDS.includes(kind)))}
                        {base && <ReadOnlyPanel name={name} item={base.item} />}
                    </div>
                </div>
                <ActionBar
                    status={editor.isDirty ? 'Unsaved changes' : 'Saving publishes to the app'}
                    error={errorCount > 0 && `${formatCount(errorCount, 'field')} to correct`}
                    notice={
                        failure && (
                            <Notice
                                tone="danger"
                                title="Nothing was changed"
                                action={restoreButton}
                            >
                                {failure.message}
                            </Notice>
                        )
                    }
                >
                    <Button component={Link} to={listPath} variant="default">
                        Cancel
                    </Button>
                    <Button type="submit" loading={pendingAction === 'save'} disabled={isUploading}>
                        Save
                    </Button>
                </ActionBar>
            </Stack>
        </>
    );
}
