import { createStyles, RADIUS, SPACING } from '../../theme';

const PANEL_SHADE = 'rgba(0, 0, 0, 0.22)';

export const useStyles = createStyles(({ colors, isLargeText }) => ({
    panel: {
        gap: SPACING.md,
        padding: SPACING.lg,
        borderRadius: RADIUS.card,
        backgroundColor: colors.teal,
        overflow: 'hidden',
    },
    temperature: { fontSize: 52, lineHeight: 60 },
    strip: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACING.sm,
        minHeight: 38,
        paddingHorizontal: SPACING.md,
        paddingVertical: SPACING.sm,
        borderRadius: RADIUS.sm,
        borderWidth: 1,
        borderColor: 'transparent',
        backgroundColor: PANEL_SHADE,
    },
    skeletonLine: {
        width: '45%',
        height: 16,
        borderRadius: RADIUS.sm,
        backgroundColor: PANEL_SHADE,
    },
    skeletonFigure: {
        width: 96,
        height: 68,
        borderRadius: RADIUS.sm,
        backgroundColor: PANEL_SHADE,
    },
    warningAction: { flexGrow: 1, flexShrink: 1 },
    forecastRow: { gap: SPACING.xs, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
    forecastDay: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACING.sm,
        flexGrow: 1,
        flexBasis: isLargeText ? '100%' : 0,
    },
    temperatureRange: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACING.sm,
        width: isLargeText ? '100%' : '44%',
    },
    temperatureTrack: {
        flex: 1,
        flexDirection: 'row',
        height: 6,
        borderRadius: RADIUS.pill,
        backgroundColor: colors.divider,
    },
    temperatureBar: { minWidth: 6, borderRadius: RADIUS.pill, backgroundColor: colors.link },
}));
