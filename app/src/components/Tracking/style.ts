import { createStyles, MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../theme';

export const useStyles = createStyles(({ colors }) => ({
    heroCard: { backgroundColor: colors.teal },
    countdownCard: { alignItems: 'center', paddingTop: SPACING.xl },
    ring: { alignItems: 'center', justifyContent: 'center' },
    ringLabel: { position: 'absolute', alignItems: 'center' },
    tabularDigits: { fontVariant: ['tabular-nums'] },
    fullWidth: { alignSelf: 'stretch' },
    entryCard: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACING.md,
        padding: SPACING.lg,
        borderRadius: RADIUS.card,
        backgroundColor: colors.teal,
    },
    statusLine: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACING.sm,
        minHeight: MIN_TOUCH_SIZE,
    },
}));
