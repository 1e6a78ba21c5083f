import { createStyles, RADIUS, SPACING } from '../../theme';

const THUMBNAIL_SIZE = 104;
export const SHARE_MAP_SIZE = { width: 360, height: 300 };

export const useStyles = createStyles(({ colors }) => ({
    row: {
        flexDirection: 'row',
        overflow: 'hidden',
        borderRadius: RADIUS.card,
        backgroundColor: colors.card,
    },
    thumbnail: { width: THUMBNAIL_SIZE, minHeight: THUMBNAIL_SIZE },
    thumbnailPlaceholder: {
        alignItems: 'center',
        justifyContent: 'center',
        backgroundColor: colors.iconTile,
    },
    rowText: { flex: 1, justifyContent: 'center', gap: SPACING.xs, padding: SPACING.md },
    map: { height: 260, overflow: 'hidden', borderRadius: RADIUS.card },
    fullMap: { flex: 1, overflow: 'hidden', borderRadius: RADIUS.card },
    brandCard: { backgroundColor: colors.teal },
    figureRow: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        gap: SPACING.sm,
    },
    shareStage: { position: 'absolute', top: 0, left: 0, pointerEvents: 'none' },
    shareCard: { width: SHARE_MAP_SIZE.width, backgroundColor: colors.teal },
    shareText: { gap: SPACING.md, padding: SPACING.lg },
    shareBrand: { alignItems: 'center' },
    sideFigures: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.lg },
}));
