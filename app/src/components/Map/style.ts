import { StyleSheet } from 'react-native';

import {
    createStyles,
    FONT_FAMILY,
    MIN_TOUCH_SIZE,
    PAGE_MARGIN,
    RADIUS,
    SPACING,
} from '../../theme';

/** Wide enough for a pin with an icon and four characters. */
export const MARKER_FRAME_WIDTH = 96;
/** The height of a credit that fits on one line. */
export const CREDIT_HEIGHT = 14;
export const CHART_HEIGHT = 84;
const PIN_SIZE = 30;
const SELECTED_PIN_SIZE = 40;

export const useStyles = createStyles(({ colors }) => ({
    map: { overflow: 'hidden', backgroundColor: colors.land },
    fillingMap: { flex: 1, overflow: 'hidden', backgroundColor: colors.land },
    overlay: { ...StyleSheet.absoluteFill, pointerEvents: 'box-none' },
    decoration: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
    drawing: { position: 'absolute' },
    circle: { position: 'absolute', pointerEvents: 'none' },
    markerFrame: {
        position: 'absolute',
        width: MARKER_FRAME_WIDTH,
        height: MIN_TOUCH_SIZE,
        alignItems: 'center',
        justifyContent: 'center',
        pointerEvents: 'box-none',
    },
    markerTarget: {
        minWidth: MIN_TOUCH_SIZE,
        minHeight: MIN_TOUCH_SIZE,
        alignItems: 'center',
        justifyContent: 'center',
    },
    passiveMarker: { pointerEvents: 'none' },
    dot: { borderRadius: RADIUS.pill, borderColor: colors.white },
    pin: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        minWidth: PIN_SIZE,
        height: PIN_SIZE,
        borderRadius: RADIUS.pill,
        borderWidth: 2,
        borderColor: colors.white,
    },
    labelledPin: { gap: 1, paddingHorizontal: 5 },
    selectedPin: {
        minWidth: SELECTED_PIN_SIZE,
        height: SELECTED_PIN_SIZE,
        borderWidth: 3,
        borderColor: colors.amber,
    },
    pinLabel: { fontFamily: FONT_FAMILY, fontWeight: '700', fontSize: 13, color: colors.white },
    clusterHalo: { padding: 3, borderRadius: RADIUS.pill },
    buttonColumn: {
        position: 'absolute',
        right: PAGE_MARGIN,
        gap: SPACING.sm,
        pointerEvents: 'box-none',
    },
    card: {
        position: 'absolute',
        left: PAGE_MARGIN,
        right: PAGE_MARGIN,
        borderRadius: RADIUS.card,
        borderWidth: 1,
        borderColor: colors.divider,
        backgroundColor: colors.card,
        boxShadow: '0 2px 10px #00000033',
    },
    credits: {
        position: 'absolute',
        left: SPACING.sm,
        right: SPACING.sm,
        alignItems: 'flex-start',
        gap: 2,
        pointerEvents: 'box-none',
    },
    credit: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        columnGap: 6,
        paddingHorizontal: SPACING.xs,
        paddingVertical: 1,
        borderRadius: SPACING.xs,
        backgroundColor: `${colors.card}B8`,
    },
    creditText: {
        flexShrink: 1,
        fontFamily: FONT_FAMILY,
        fontSize: 9,
        lineHeight: 12,
        color: colors.text,
    },
    creditLink: { fontSize: 10, lineHeight: 16, textDecorationLine: 'underline' },
    logo: { flexDirection: 'row', alignItems: 'center', gap: 2 },
    logoText: { fontFamily: FONT_FAMILY, fontWeight: '700', fontSize: 14, color: colors.text },
    chart: { flexDirection: 'row', gap: SPACING.sm },
    chartPlot: { height: CHART_HEIGHT },
    chartElevationAxis: { height: CHART_HEIGHT, justifyContent: 'space-between' },
    chartDistanceAxis: { flexDirection: 'row', justifyContent: 'space-between', marginTop: 2 },
}));
