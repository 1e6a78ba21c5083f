import { RADIANS_PER_DEGREE } from '@waypost/common';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { FRAME_SIZE } from '../../domain/arCamera/photoFrame';
import { findNearestStickerIndex } from '../../domain/arCamera/stickers';
import { IconButton } from '../ui';
import { scaleStickerBox } from './scaleBox';
import { useStyles } from './style';
import type { FilterControls } from './useFilter';

/** For one hand, and for users who cannot pinch. */
const STICKER_TOOLS = [
    { name: 'shrink', icon: 'minus', change: { scale: 0.8 } },
    { name: 'enlarge', icon: 'plus', change: { scale: 1.25 } },
    { name: 'rotateLeft', icon: 'rotate-left', change: { deltaDegrees: -15 } },
    { name: 'rotateRight', icon: 'rotate-right', change: { deltaDegrees: 15 } },
] as const;

const MOVE_STEP = 20;
/** A screen reader's alternative to dragging. */
const MOVE_ACTIONS = [
    { name: 'moveLeft', change: { deltaX: -MOVE_STEP } },
    { name: 'moveRight', change: { deltaX: MOVE_STEP } },
    { name: 'moveUp', change: { deltaY: -MOVE_STEP } },
    { name: 'moveDown', change: { deltaY: MOVE_STEP } },
] as const;

interface StickerEditorProps {
    controls: FilterControls;
    width: number;
}

/** The first finger selects the nearest sticker; a pinch can then be anywhere on the picture. */
export function StickerEditor({ controls, width }: StickerEditorProps): ReactElement | null {
    const { t } = useTranslation('guide');
    const styles = useStyles();
    const { stickers, selectedIndex, selectSticker, changeSelectedSticker } = controls;
    if (stickers.length === 0) {
        return null;
    }

    function handleAccessibilityAction(stickerIndex: number, actionName: string): void {
        selectSticker(stickerIndex);
        const moveAction = MOVE_ACTIONS.find(({ name }) => name === actionName);
        if (moveAction) {
            changeSelectedSticker(moveAction.change);
        }
    }

    const accessibilityActions = [
        { name: 'activate' },
        ...MOVE_ACTIONS.map(({ name }) => ({ name, label: t(`sticker.${name}`) })),
    ];
    const scale = width / FRAME_SIZE.width;
    const gesture = Gesture.Simultaneous(
        Gesture.Pan()
            .withTestId('sticker-pan')
            .runOnJS(true)
            .averageTouches(true)
            .minDistance(1)
            .onBegin(({ x, y }) =>
                selectSticker(findNearestStickerIndex(stickers, x / scale, y / scale)),
            )
            .onChange(({ changeX, changeY }) =>
                changeSelectedSticker({ deltaX: changeX / scale, deltaY: changeY / scale }),
            ),
        Gesture.Pinch()
            .withTestId('sticker-pinch')
            .runOnJS(true)
            .onChange(({ scaleChange }) => changeSelectedSticker({ scale: scaleChange })),
        Gesture.Rotation()
            .withTestId('sticker-rotation')
            .runOnJS(true)
            .onChange(({ rotationChange }) =>
                changeSelectedSticker({ deltaDegrees: rotationChange / RADIANS_PER_DEGREE }),
            ),
    );
    return (
        <>
            <GestureDetector gesture={gesture}>
                <View collapsable={false} style={StyleSheet.absoluteFill}>
                    {stickers.map((sticker, index) => (
                        <View
                            key={sticker.name}
                            accessible
                            role="button"
                            aria-label={t(`stickerName.${sticker.name}`)}
                            aria-selected={index === selectedIndex}
                            accessibilityActions={accessibilityActions}
                            onAccessibilityAction={({ nativeEvent }) =>
                                handleAccessibilityAction(index, nativeEvent.actionName)
                            }
                            style={[
                                styles.absolute,
                                index === selectedIndex && styles.selectionOutline,
                                scaleStickerBox(sticker, scale),
                            ]}
                        />
                    ))}
                </View>
            </GestureDetector>
            <View style={styles.stickerTools}>
                {STICKER_TOOLS.map(({ name, icon, change }) => (
                    <IconButton
                        key={name}
                        icon={icon}
                        label={t(`sticker.${name}`)}
                        onPress={() => changeSelectedSticker(change)}
                    />
                ))}
            </View>
        </>
    );
}
