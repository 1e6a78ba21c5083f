import { createStyles, RADIUS, SPACING, type Theme } from '../../theme';

const LIGHT_STATIONERY = {
    paper: '#FCF6E7',
    rule: '#A8997A',
    inks: ['#B8322F', '#1F5C99', '#1E7157', '#7A3E8E', '#A8520F'],
};
const DARK_STATIONERY = {
    paper: '#26261F',
    rule: '#8A846F',
    inks: ['#FF9186', '#8DC0F7', '#7FD9B5', '#D5A6EA', '#F5BB6E'],
};

export function getStationery({ isDark }: Theme): typeof LIGHT_STATIONERY {
    return isDark ? DARK_STATIONERY : LIGHT_STATIONERY;
}

const CELEBRATION_SIZE = 220;

export const useStyles = createStyles((theme) => {
    const { colors, isLargeText } = theme;
    const { paper, rule } = getStationery(theme);
    return {
        paper: { borderRadius: RADIUS.card, padding: SPACING.sm, backgroundColor: paper },
        paperBorder: {
            gap: SPACING.md,
            paddingVertical: SPACING.lg,
            borderWidth: 1,
            borderColor: rule,
            borderRadius: RADIUS.sm,
        },
        paperHeader: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
        progressTrack: { flexDirection: 'row', gap: SPACING.xs },
        progressSegment: {
            flex: 1,
            height: 6,
            borderRadius: 3,
            backgroundColor: rule,
            opacity: 0.35,
        },
        filledSegment: { backgroundColor: colors.link, opacity: 1 },
        grid: {
            flexDirection: 'row',
            flexWrap: 'wrap',
            rowGap: SPACING.md,
            paddingHorizontal: SPACING.xs,
        },
        slot: isLargeText
            ? { width: '100%', gap: SPACING.xs, paddingHorizontal: SPACING.sm }
            : { width: '33.33%', gap: 2, paddingHorizontal: SPACING.xs },
        slotImage: { width: '100%', maxWidth: 128, aspectRatio: 1, alignSelf: 'center' },
        slotStatus: { marginTop: 'auto' },
        stampPad: {
            height: 196,
            alignItems: 'center',
            justifyContent: 'center',
            overflow: 'hidden',
            borderRadius: RADIUS.card,
            backgroundColor: paper,
        },
        largeStamp: { width: 164, height: 164 },
        confetti: { position: 'absolute', width: CELEBRATION_SIZE, height: CELEBRATION_SIZE },
        gift: { alignItems: 'center' },
        qrCode: { overflow: 'hidden', borderRadius: RADIUS.card },
        shortCode: { letterSpacing: 2 },
        rowProgress: { marginTop: SPACING.sm },
    };
});
