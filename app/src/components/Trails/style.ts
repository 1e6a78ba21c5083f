import { createStyles, MIN_TOUCH_SIZE, PAGE_MARGIN, RADIUS, SPACING } from '../../theme';

export const FEATURED_CARD_WIDTH = 232;
export const FEATURED_MAP_HEIGHT = 132;
/** How far the detail panel's rounded top covers the map. */
export const PANEL_OVERLAP = RADIUS.sheet;
export const TOP_BAR_HEIGHT = MIN_TOUCH_SIZE + 2 * SPACING.sm;

export const useStyles = createStyles(({ colors, isLargeText }) => ({
    card: {
        flexDirection: isLargeText ? 'column' : 'row',
        borderRadius: RADIUS.card,
        overflow: 'hidden',
        backgroundColor: colors.card,
    },
    cardMap: isLargeText ? { height: 112 } : { width: '32%', minHeight: 122 },
    cardText: {
        flexGrow: 1,
        flexShrink: 1,
        justifyContent: 'center',
        gap: 3,
        padding: SPACING.md,
    },
    meterRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
    meter: { flexDirection: 'row', gap: 2 },
    meterBar: { width: 12, height: 7, borderRadius: 3 },
    limitOptions: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        columnGap: SPACING.sm,
        rowGap: isLargeText ? SPACING.sm : 0,
    },
    resultSummary: { flexDirection: 'row', alignItems: 'center', minHeight: 20 },
    clearAction: { marginVertical: -14 },
    fullWidthMap: {
        flex: 1,
        marginHorizontal: -PAGE_MARGIN,
        // Continues behind the tab bar's rounded corners.
        marginBottom: -RADIUS.card,
        borderTopLeftRadius: RADIUS.sheet,
        borderTopRightRadius: RADIUS.sheet,
        overflow: 'hidden',
    },
    featuredRow: { flexGrow: 0, marginHorizontal: -PAGE_MARGIN },
    featuredRowContent: { gap: SPACING.sm, paddingHorizontal: PAGE_MARGIN },
    featuredCard: {
        width: FEATURED_CARD_WIDTH,
        borderRadius: RADIUS.card,
        overflow: 'hidden',
        backgroundColor: colors.card,
    },
    featuredText: { flexGrow: 1, justifyContent: 'space-between', gap: 3, padding: SPACING.md },
    page: { flex: 1, backgroundColor: colors.page },
    panel: {
        gap: SPACING.md,
        marginTop: -PANEL_OVERLAP,
        padding: PAGE_MARGIN,
        paddingTop: SPACING.lg + SPACING.xs,
        borderTopLeftRadius: RADIUS.sheet,
        borderTopRightRadius: RADIUS.sheet,
        backgroundColor: colors.page,
    },
    footer: { paddingHorizontal: PAGE_MARGIN, paddingTop: SPACING.md },
    topBar: {
        position: 'absolute',
        top: 0,
        left: 0,
        right: 0,
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACING.md,
        paddingHorizontal: PAGE_MARGIN,
        paddingBottom: SPACING.sm,
        pointerEvents: 'box-none',
    },
    solidTopBar: { backgroundColor: colors.page, pointerEvents: 'auto' },
    figures: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.lg, rowGap: SPACING.sm },
    figure: { flexGrow: 1 },
}));
