import { createStyles, MIN_TOUCH_SIZE, PAGE_MARGIN, RADIUS, SPACING } from '../../theme';

/** The panel's rounded corners lie over this much of the map. */
export const PANEL_OVERLAP = RADIUS.sheet;

export const useStyles = createStyles(({ colors, isLargeText }) => ({
    screen: { flex: 1, backgroundColor: colors.page },
    mapArea: { flex: 1, marginBottom: -PANEL_OVERLAP },
    mapHeader: {
        position: 'absolute',
        left: PAGE_MARGIN,
        right: PAGE_MARGIN,
        flexDirection: 'row',
        alignItems: 'flex-start',
        gap: SPACING.sm,
        pointerEvents: 'box-none',
    },
    offTrailBanner: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACING.md,
        padding: SPACING.md,
        borderRadius: RADIUS.card,
        backgroundColor: colors.amber,
    },
    floatingBanner: { flex: 1, pointerEvents: 'none' },
    directionArrow: {
        width: 36,
        height: 36,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: RADIUS.pill,
        backgroundColor: colors.black,
    },
    sosButton: {
        width: MIN_TOUCH_SIZE,
        height: MIN_TOUCH_SIZE,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: RADIUS.card,
        backgroundColor: colors.red,
    },
    sosLabel: { fontSize: 15, lineHeight: 20 },
    panel: {
        maxHeight: '60%',
        gap: SPACING.md,
        paddingTop: SPACING.lg,
        paddingHorizontal: PAGE_MARGIN,
        borderTopLeftRadius: RADIUS.sheet,
        borderTopRightRadius: RADIUS.sheet,
        backgroundColor: colors.card,
    },
    panelScroll: { flexGrow: 0 },
    panelContent: { gap: SPACING.sm },
    statusRow: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        justifyContent: 'space-between',
        columnGap: SPACING.md,
    },
    figureRow: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
    mainFigure: { flexGrow: 1, flexBasis: isLargeText ? '100%' : '45%' },
    minorFigure: { flexGrow: 1, flexBasis: isLargeText ? '45%' : '30%' },
    buttonRow: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
    growingButton: { flexGrow: 1, paddingHorizontal: SPACING.sm },
}));
