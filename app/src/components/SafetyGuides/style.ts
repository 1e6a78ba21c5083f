import { createStyles, getTextStyle, SPACING } from '../../theme';

export const useStyles = createStyles((theme) => ({
    point: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.sm },
    bullet: { height: getTextStyle(theme, 'body').lineHeight, justifyContent: 'center' },
}));
