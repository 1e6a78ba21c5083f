import { useEffect, useEffectEvent, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Line } from '../../domain/map/lines';
import type { ActivitySummary } from '../../domain/recording/activityRecord';
import { createTheme, ThemeContext } from '../../theme';
import { TerrainMap } from '../Map/TerrainMap';
import { ACTIVITY_ICONS } from '../Record/formatFigures';
import { AppText, Icon, useLayoutStyles } from '../ui';
import { DarkTheme } from './DarkTheme';
import { SHARE_MAP_SIZE, useStyles } from './style';
import { SummaryFigures } from './SummaryFigures';
import { useActivityText } from './useActivityText';

/** The image is for other people, so it ignores the app's theme and text size. */
const IMAGE_THEME = createTheme(false, 1, 1);

interface ShareImageProps {
    summary: ActivitySummary;
    lines: readonly Line[];
    /** Called once, with the view to capture, when it has been drawn. */
    onDrawn: (view: View) => void;
}

/** Render it beneath an opaque screen: a view has to be mounted to be captured. */
export function ShareImage({ summary, lines, onDrawn }: ShareImageProps): ReactElement {
    const { t } = useTranslation();
    const styles = useStyles();
    const layout = useLayoutStyles();
    const { name, start } = useActivityText(summary);
    const viewRef = useRef<View>(null);
    const reportDrawn = useEffectEvent(() => viewRef.current && onDrawn(viewRef.current));
    useEffect(() => {
        const frameId = requestAnimationFrame(() => reportDrawn());
        return () => cancelAnimationFrame(frameId);
    }, []);

    return (
        <View aria-hidden style={styles.shareStage}>
            <View ref={viewRef} collapsable={false} testID="share-image" style={styles.shareCard}>
                <ThemeContext value={IMAGE_THEME}>
                    {lines.length > 0 && (
                        <TerrainMap {...SHARE_MAP_SIZE} recordedSegments={lines} />
                    )}
                    <DarkTheme>
                        <View style={styles.shareText}>
                            <View style={layout.row}>
                                <View style={layout.fill}>
                                    <AppText variant="section">{name}</AppText>
                                    <AppText variant="secondary">{start}</AppText>
                                </View>
                                <View style={styles.shareBrand}>
                                    <Icon name={ACTIVITY_ICONS[summary.kind]} color="lime" />
                                    <AppText variant="label" color="lime">
                                        {t('appName')}
                                    </AppText>
                                </View>
                            </View>
                            <SummaryFigures summary={summary} />
                        </View>
                    </DarkTheme>
                </ThemeContext>
            </View>
        </View>
    );
}
