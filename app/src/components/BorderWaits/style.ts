import { createStyles, RADIUS, SPACING } from '../../theme';

export const useStyles = createStyles(({ isLargeText }) => ({
    titleRow: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        justifyContent: 'space-between',
        columnGap: SPACING.md,
        rowGap: SPACING.xs,
    },
    waits: { flexDirection: isLargeText ? 'column' : 'row', gap: SPACING.sm },
    wait: {
        flex: isLargeText ? undefined : 1,
        gap: 2,
        paddingHorizontal: 10,
        paddingVertical: SPACING.sm,
        borderRadius: RADIUS.sm,
    },
}));
