import { createStyles, RADIUS, SPACING } from '../../theme';
import { DRAWING_ASPECT_RATIO } from './illustrations/drawings';

export const useStyles = createStyles(({ colors, isLargeText }) => ({
    emergencyAdvice: {
        gap: SPACING.xs,
        padding: SPACING.lg,
        borderRadius: RADIUS.card,
        backgroundColor: colors.dangerTile,
    },
    stepHeader: {
        flexDirection: isLargeText ? 'column' : 'row',
        alignItems: isLargeText ? 'flex-start' : 'center',
        gap: SPACING.md,
    },
    stepNumber: {
        minWidth: isLargeText ? 48 : 36,
        minHeight: isLargeText ? 48 : 36,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: RADIUS.pill,
        backgroundColor: colors.primary,
    },
    picture: {
        width: '100%',
        aspectRatio: DRAWING_ASPECT_RATIO,
        borderRadius: RADIUS.sm,
        backgroundColor: colors.iconTile,
        overflow: 'hidden',
    },
    actions: { flexDirection: isLargeText ? 'column' : 'row', gap: SPACING.sm },
    action: { flex: isLargeText ? undefined : 1, paddingHorizontal: SPACING.sm },
    beatPanel: {
        gap: SPACING.sm,
        padding: SPACING.md,
        borderRadius: RADIUS.card,
        backgroundColor: colors.teal,
    },
    beatLights: { flex: 1, flexDirection: 'row', gap: SPACING.sm },
    beatLight: {
        flex: 1,
        height: 40,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: RADIUS.sm,
        backgroundColor: 'rgba(0, 0, 0, 0.25)',
    },
    litBeatLight: { backgroundColor: colors.mint },
}));
