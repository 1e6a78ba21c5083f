import {
    BottomSheetBackdrop,
    BottomSheetHandle,
    BottomSheetModal,
    BottomSheetScrollView,
    type BottomSheetBackdropProps,
    type BottomSheetBackgroundProps,
    type BottomSheetHandleProps,
} from '@gorhom/bottom-sheet';
import {
    createContext,
    useEffect,
    useEffectEvent,
    useRef,
    type PropsWithChildren,
    type ReactElement,
} from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '../../theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { useLayoutStyles, useScreenStyles } from './style';

/** Tells a text field to use the input that keeps a sheet above the keyboard. */
export const IsInSheetContext = createContext(false);

export interface SheetProps {
    isOpen: boolean;
    /** Called when the user dismisses the sheet, not when `isOpen` becomes false. */
    onClose: () => void;
    title: string;
}

/** The library labels its parts in English. Screen reader users have the Close button instead. */
const UNLABELLED = {
    accessible: false,
    accessibilityRole: 'none',
    accessibilityLabel: '',
} as const;

function Backdrop(props: BottomSheetBackdropProps): ReactElement {
    return (
        <BottomSheetBackdrop {...props} appearsOnIndex={0} disappearsOnIndex={-1} {...UNLABELLED} />
    );
}

function Handle(props: BottomSheetHandleProps): ReactElement {
    return <BottomSheetHandle {...props} {...UNLABELLED} accessibilityHint="" />;
}

function Background({ pointerEvents, style }: BottomSheetBackgroundProps): ReactElement {
    return <View style={[style, { pointerEvents }]} />;
}

/** A bottom sheet as tall as its content. The content is mounted only while it shows. */
export function Sheet({
    isOpen,
    onClose,
    title,
    children,
}: PropsWithChildren<SheetProps>): ReactElement {
    const { t } = useTranslation();
    const styles = useScreenStyles();
    const layout = useLayoutStyles();
    const insets = useSafeAreaInsets();
    const modalRef = useRef<BottomSheetModal>(null);
    const isPresentedRef = useRef(false);

    const handleBackPress = useEffectEvent(() => {
        onClose();
        return true;
    });

    useEffect(() => {
        if (!isOpen) {
            return undefined;
        }
        const modal = modalRef.current;
        Keyboard.dismiss();
        modal?.present();
        isPresentedRef.current = true;
        const backSubscription =
            Platform.OS === 'android'
                ? BackHandler.addEventListener('hardwareBackPress', handleBackPress)
                : null;
        return () => {
            backSubscription?.remove();
            if (isPresentedRef.current) {
                isPresentedRef.current = false;
                modal?.dismiss();
            }
        };
    }, [isOpen]);

    /** The library ignores a dismissal that comes before the sheet's first layout. */
    function handleChange(snapIndex: number): void {
        if (snapIndex >= 0 && !isPresentedRef.current) {
            modalRef.current?.dismiss();
        }
    }

    function handleDismiss(): void {
        if (isPresentedRef.current) {
            isPresentedRef.current = false;
            onClose();
        }
    }

    return (
        <BottomSheetModal
            ref={modalRef}
            {...UNLABELLED}
            stackBehavior="push"
            keyboardBlurBehavior="restore"
            topInset={insets.top + SPACING.lg}
            backdropComponent={Backdrop}
            backgroundComponent={Background}
            handleComponent={Handle}
            backgroundStyle={styles.sheetBackground}
            handleIndicatorStyle={styles.sheetHandle}
            onChange={handleChange}
            onDismiss={handleDismiss}
        >
            <BottomSheetScrollView
                aria-modal
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={[
                    styles.sheetContent,
                    { paddingBottom: insets.bottom + SPACING.lg },
                ]}
            >
                <View style={layout.row}>
                    <AppText variant="section" role="heading" style={layout.fill}>
                        {title}
                    </AppText>
                    <IconButton icon="close" label={t('close')} onPress={onClose} />
                </View>
                <IsInSheetContext value>{children}</IsInSheetContext>
            </BottomSheetScrollView>
        </BottomSheetModal>
    );
}
