import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import {
    createContext,
    useCallback,
    useContext,
    useState,
    type PropsWithChildren,
    type ReactElement,
} from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from './AppText';
import { Button } from './Button';
import { Sheet } from './Sheet';

export interface DialogOptions {
    title: string;
    message: string;
    /** Without it, the dialog only informs and has one button that closes it. */
    confirmLabel?: string;
    cancelLabel?: string;
    isDestructive?: boolean;
}

/** Resolves true when the user confirms; false when they cancel or dismiss the dialog. */
type ShowDialog = (options: DialogOptions) => Promise<boolean>;

interface Dialog extends DialogOptions {
    id: number;
    isOpen: boolean;
    resolve: (isConfirmed: boolean) => void;
}

const DialogContext = createContext<ShowDialog>(() => {
    throw new Error('useDialog must be called inside DialogProvider');
});

export function useDialog(): ShowDialog {
    return useContext(DialogContext);
}

/** Also hosts the sheets, which render in a portal, so that their content can open a dialog. */
export function DialogProvider({ children }: PropsWithChildren): ReactElement {
    const { t } = useTranslation();
    const [dialog, setDialog] = useState<Dialog | null>(null);

    const showDialog = useCallback<ShowDialog>(
        (options) =>
            new Promise((resolve) =>
                setDialog((previous) => ({
                    ...options,
                    id: (previous?.id ?? 0) + 1,
                    isOpen: true,
                    resolve,
                })),
            ),
        [],
    );

    function closeDialog(isConfirmed: boolean): void {
        setDialog(dialog && { ...dialog, isOpen: false });
        dialog?.resolve(isConfirmed);
    }

    return (
        <DialogContext value={showDialog}>
            <BottomSheetModalProvider>
                {children}
                {dialog && (
                    <Sheet
                        key={dialog.id}
                        isOpen={dialog.isOpen}
                        title={dialog.title}
                        onClose={() => closeDialog(false)}
                    >
                        <AppText selectable>{dialog.message}</AppText>
                        {dialog.confirmLabel && (
                            <Button
                                label={dialog.confirmLabel}
                                variant={dialog.isDestructive ? 'danger' : 'primary'}
                                onPress={() => closeDialog(true)}
                            />
                        )}
                        <Button
                            label={dialog.cancelLabel ?? t(dialog.confirmLabel ? 'cancel' : 'done')}
                            variant="outline"
                            onPress={() => closeDialog(false)}
                        />
                    </Sheet>
                )}
            </BottomSheetModalProvider>
        </DialogContext>
    );
}
