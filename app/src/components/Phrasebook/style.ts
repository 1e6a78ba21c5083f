import { createStyles, PAGE_MARGIN, RADIUS, SPACING } from '../../theme';

export const useStyles = createStyles(({ colors, isLargeText }) => ({
    row: {
        flexDirection: isLargeText ? 'column' : 'row',
        alignItems: isLargeText ? 'stretch' : 'center',
        borderRadius: RADIUS.card,
        backgroundColor: colors.card,
    },
    rowText: {
        flex: isLargeText ? undefined : 1,
        padding: SPACING.md,
        paddingLeft: SPACING.lg,
        paddingRight: isLargeText ? SPACING.lg : 0,
    },
    rowActions: {
        flexDirection: 'row',
        justifyContent: 'flex-end',
        paddingRight: SPACING.md,
        paddingVertical: SPACING.sm,
    },
    // DM Sans lacks Vietnamese letters, and the system font covers every phrasebook script.
    translation: { fontFamily: 'System' },
    rightToLeft: { writingDirection: 'rtl' },
    languageChip: { marginRight: SPACING.sm, maxWidth: '55%' },
    card: {
        flex: 1,
        gap: SPACING.md,
        paddingHorizontal: PAGE_MARGIN,
        backgroundColor: colors.card,
    },
    cardContent: { flexGrow: 1, justifyContent: 'center', gap: SPACING.lg },
    cardSource: {
        gap: SPACING.xs,
        marginTop: SPACING.xl,
        padding: SPACING.lg,
        borderRadius: RADIUS.card,
        backgroundColor: colors.page,
    },
}));
