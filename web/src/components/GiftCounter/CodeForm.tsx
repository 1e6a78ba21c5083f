import { Button, TextInput } from '@mantine/core';
import { useWindowEvent } from '@mantine/hooks';
import { mdiQrcodeScan } from '@mdi/js';
import { MAX_SCANNED_TEXT_LENGTH } from '@waypost/common';
import { useRef, useState, type ReactElement } from 'react';

import { Icon, Panel } from '../ui';
import classes from './style.module.css';

export function CodeForm({ onSubmit }: { onSubmit: (text: string) => void }): ReactElement {
    const [text, setText] = useState('');
    const inputRef = useRef<HTMLInputElement>(null);

    // A scanner types wherever the focus is, so a letter or digit outside a field returns it here.
    useWindowEvent('keydown', ({ key, target, ctrlKey, metaKey }) => {
        if (/^\w$/.test(key) && !ctrlKey && !metaKey && !(target instanceof HTMLInputElement)) {
            inputRef.current?.focus();
        }
    });

    function submitText(): void {
        if (text.trim() !== '') {
            onSubmit(text);
        }
        setText('');
        inputRef.current?.focus();
    }

    return (
        <Panel>
            <form
                className={classes.form}
                onSubmit={(event) => {
                    event.preventDefault();
                    submitText();
                }}
            >
                <TextInput
                    ref={inputRef}
                    label="Gift code"
                    placeholder="Scan or type"
                    size="lg"
                    autoFocus
                    autoComplete="off"
                    autoCapitalize="characters"
                    spellCheck={false}
                    maxLength={MAX_SCANNED_TEXT_LENGTH}
                    leftSection={<Icon path={mdiQrcodeScan} size={22} />}
                    leftSectionPointerEvents="none"
                    classNames={{ root: classes.field, input: classes.input }}
                    value={text}
                    onChange={(event) => setText(event.currentTarget.value)}
                />
                <Button type="submit" size="lg">
                    Redeem
                </Button>
            </form>
        </Panel>
    );
}
