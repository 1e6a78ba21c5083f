import { createStyles, MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../theme';

export const useStyles = createStyles(({ isLargeText }) => ({
    districts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
    originRow: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACING.sm,
        minHeight: MIN_TOUCH_SIZE,
        marginVertical: isLargeText ? -SPACING.xs : -SPACING.md,
    },
    facilityHeader: {
        flexDirection: isLargeText ? 'column' : 'row',
        justifyContent: 'space-between',
        columnGap: SPACING.md,
    },
    facilityActions: { flexDirection: isLargeText ? 'column' : 'row', gap: SPACING.sm },
    facilityAction: { flex: isLargeText ? undefined : 1, paddingHorizontal: SPACING.sm },
    mapPage: { flex: 1, gap: SPACING.sm },
    map: { flex: 1, borderRadius: RADIUS.card, overflow: 'hidden' },
    selectedFacility: { flexGrow: 0, maxHeight: '50%' },
}));
