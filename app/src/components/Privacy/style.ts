import { createStyles, RADIUS, SPACING } from '../../theme';

export const useStyles = createStyles(({ colors }) => ({
    promise: {
        gap: SPACING.sm,
        padding: SPACING.xl,
        borderRadius: RADIUS.card,
        backgroundColor: colors.teal,
    },
    brand: { alignItems: 'center', gap: SPACING.xs, paddingVertical: SPACING.md },
    appIcon: { width: 88, height: 88, marginBottom: SPACING.sm, borderRadius: RADIUS.sheet },
}));
