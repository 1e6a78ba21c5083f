import { createStyles, RADIUS, SPACING } from '../../theme';

export const useStyles = createStyles(({ colors }) => ({
    badge: {
        flexDirection: 'row',
        alignItems: 'center',
        alignSelf: 'flex-start',
        gap: SPACING.xs,
        paddingHorizontal: 10,
        paddingVertical: SPACING.xs,
        borderRadius: RADIUS.pill,
        borderWidth: 1,
    },
    stackedBadge: { marginTop: SPACING.sm },
    hero: { gap: SPACING.md, padding: SPACING.lg, borderRadius: RADIUS.card, borderWidth: 1 },
    adviceIcon: { alignSelf: 'flex-start' },
    endedHeader: { marginVertical: SPACING.sm, color: colors.secondaryText },
}));
