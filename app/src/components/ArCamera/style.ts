import { createStyles, PAGE_MARGIN, RADIUS, SPACING } from '../../theme';

export const FILTER_THUMBNAIL_SIZE = 52;
const SHUTTER_SIZE = 72;

export const useStyles = createStyles(({ colors }) => ({
    stage: { flex: 1, alignItems: 'center', justifyContent: 'center' },
    frame: { borderRadius: RADIUS.card, overflow: 'hidden', backgroundColor: colors.black },
    overlay: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
    absolute: { position: 'absolute' },
    centered: { alignItems: 'center', justifyContent: 'center' },
    notice: {
        position: 'absolute',
        left: SPACING.sm,
        right: SPACING.sm,
        bottom: SPACING.sm,
        maxHeight: '90%',
    },
    selectionOutline: {
        borderWidth: 1.5,
        borderStyle: 'dashed',
        borderColor: colors.white,
        borderRadius: RADIUS.card,
    },
    stickerTools: {
        position: 'absolute',
        bottom: SPACING.sm,
        alignSelf: 'center',
        flexDirection: 'row',
        borderRadius: RADIUS.pill,
        backgroundColor: `${colors.black}B3`,
    },
    labelCard: {
        position: 'absolute',
        flexDirection: 'row',
        alignItems: 'center',
        overflow: 'hidden',
        backgroundColor: colors.white,
    },
    labelStem: { position: 'absolute', backgroundColor: colors.white },
    labelDot: {
        position: 'absolute',
        borderRadius: RADIUS.pill,
        borderColor: colors.white,
        backgroundColor: colors.pink,
    },
    filterRow: { flexGrow: 0, marginHorizontal: -PAGE_MARGIN },
    filterRowContent: { gap: SPACING.sm, paddingHorizontal: PAGE_MARGIN },
    filterOption: { minWidth: 64, alignItems: 'center', gap: 2 },
    filterRing: {
        padding: 2,
        borderWidth: 3,
        borderRadius: RADIUS.pill,
        borderColor: 'transparent',
    },
    selectedFilterRing: { borderColor: colors.mint },
    filterThumbnail: { borderRadius: RADIUS.pill, overflow: 'hidden' },
    shutterRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-evenly' },
    shutter: {
        width: SHUTTER_SIZE,
        height: SHUTTER_SIZE,
        padding: SPACING.xs,
        borderWidth: 4,
        borderRadius: RADIUS.pill,
        borderColor: colors.white,
    },
    shutterCore: { flex: 1, borderRadius: RADIUS.pill, backgroundColor: colors.mint },
    reducedView: { position: 'absolute', left: 0, top: 0, transformOrigin: 'top left' },
    composition: { overflow: 'hidden', backgroundColor: colors.black },
    reviewActions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
}));
