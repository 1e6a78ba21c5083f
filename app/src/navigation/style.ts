import { createStyles, MIN_TOUCH_SIZE, RADIUS, SPACING } from '../theme';

export const useStyles = createStyles(({ colors }) => ({
    tabBar: {
        flexDirection: 'row',
        paddingTop: SPACING.sm,
        borderTopLeftRadius: RADIUS.card,
        borderTopRightRadius: RADIUS.card,
        backgroundColor: colors.teal,
    },
    tab: { flex: 1, alignItems: 'center', gap: 2, minHeight: MIN_TOUCH_SIZE },
    tabIcon: {
        width: 52,
        height: 34,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: RADIUS.pill,
    },
    sosTabIcon: { backgroundColor: colors.red },
}));
