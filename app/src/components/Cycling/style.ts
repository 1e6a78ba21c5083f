import { createStyles, RADIUS } from '../../theme';

export const useStyles = createStyles(() => ({
    mapPreview: { height: 200, borderRadius: RADIUS.card, overflow: 'hidden' },
    kindRow: { flexDirection: 'row', alignItems: 'center', gap: 6 },
}));
