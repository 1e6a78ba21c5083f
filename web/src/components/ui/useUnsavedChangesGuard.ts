import { useCallback, useEffect } from 'react';
import { useBeforeUnload, useBlocker } from 'react-router';

import { confirmAction } from './confirmAction';

/** Pass as the options of `navigate` to leave without a question, such as after a save. */
export const WITHOUT_GUARD = { state: { isGuardSkipped: true } };

function confirmDiscard(): Promise<boolean> {
    return confirmAction({
        title: 'Discard your changes?',
        message: 'What you entered has not been saved.',
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
        isDestructive: true,
    });
}

/** Asks before a navigation, a sign-out or a reload discards a form. Use it once per page. */
export function useUnsavedChangesGuard(isDirty: boolean): void {
    const blocker = useBlocker(({ currentLocation, nextLocation, historyAction }) => {
        // A history entry keeps its state, so Back and Forward must not honour the flag.
        const isSkipped = historyAction !== 'POP' && nextLocation.state?.isGuardSkipped === true;
        return isDirty && !isSkipped && nextLocation.pathname !== currentLocation.pathname;
    });

    useEffect(() => {
        if (blocker.state === 'blocked') {
            void confirmDiscard().then((isConfirmed) =>
                isConfirmed ? blocker.proceed() : blocker.reset(),
            );
        }
    }, [blocker]);

    useBeforeUnload(
        useCallback(
            (event) => {
                if (isDirty) {
                    event.preventDefault();
                }
            },
            [isDirty],
        ),
    );
}
