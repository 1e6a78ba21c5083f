import { createStyles, RADIUS, SPACING } from '../../theme';

export const useStyles = createStyles(({ colors }) => ({
    category: { marginTop: SPACING.xs, marginBottom: SPACING.sm },
    advice: { padding: SPACING.md, borderRadius: RADIUS.sm, backgroundColor: colors.page },
}));
