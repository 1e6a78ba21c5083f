import type { GuideDrawing } from '@waypost/common';

/** SVG path data in a 100 × 100 stamp, between y = 18 and the ground line at y = 68. */
export interface Motif {
    solid: string;
    lines: string;
}

/** A tiled roof with upturned eaves, centred on the stamp. */
function drawRoof(eavesY: number, halfWidth: number, height: number): string {
    const ridgeHalfWidth = halfWidth * 0.55;
    const curveHalfWidth = halfWidth * 0.7;
    return `M${50 - halfWidth} ${eavesY - 5}Q${50 - curveHalfWidth} ${eavesY - 2} ${50 - ridgeHalfWidth} ${eavesY - height}
        H${50 + ridgeHalfWidth}Q${50 + curveHalfWidth} ${eavesY - 2} ${50 + halfWidth} ${eavesY - 5}
        L${50 + halfWidth - 4} ${eavesY}H${54 - halfWidth}Z`;
}

export function drawCircle(x: number, y: number, radius: number): string {
    return `M${x - radius} ${y}a${radius} ${radius} 0 1 0 ${2 * radius} 0a${radius} ${radius} 0 1 0 ${-2 * radius} 0Z`;
}

const HILLS: Motif = {
    solid: 'M19 66 39 33l13 19 8-10 21 24Z',
    lines: `${drawCircle(63, 29, 6)}M43 25q3-3 5 0q2-3 5 0`,
};

const MOTIFS: Partial<Record<GuideDrawing, Motif>> = {
    birdHide: {
        solid: `M38 46q8-10 18-5q5-3 1-9q-3-8 4-10q4-1 6 2l9 3-10 1q-5 0-3 4q5 10-4 17q-9 6-29 3Z
            M21.5 44h3v8h-3ZM75.5 43h3v8h-3Z`,
        lines: `M49 52v14M54 51l4 7-4 8M23 66V50M23 63l5-6M77 66V50M77 62l-5-6M31 66q3-3 6 0t6 0
            M60 66q3-3 6 0t6 0${drawCircle(37, 29, 6)}`,
    },
    pavilion: {
        solid: `M24 39Q42 41 50 22Q58 41 76 39l-5 6H29ZM28 63h44v4H28Z${drawCircle(50, 19.5, 2.5)}`,
        lines: `M34 45v18M44 45v18M56 45v18M66 45v18M34 56h10M56 56h10M39 56v7M61 56v7M34 49h32
            M27 31q3-3 5 0q2-3 5 0M64 28q2-2 4 0q2-2 4 0`,
    },
    hillsideTemple: {
        solid: `${drawRoof(33, 19, 10)}${drawRoof(48, 27, 9)}${drawCircle(50, 20, 2)}M46 51h8v9h-8Z`,
        lines: `M40 33v6M50 33v6M60 33v6M32 48v12M40 48v12M60 48v12M68 48v12M28 60h44M43 63.5h14
            M40 67h20M18 66q5-5 10-6M82 66q-5-5-10-6`,
    },
    templePond: {
        solid: `M50 22q14 17 0 34q-14-17 0-34ZM19 45q17-1 27 13q-19 4-27-13ZM81 45q-17-1-27 13q19 4 27-13Z`,
        lines: `M44 53Q30 46 30 30q8 2 12 7M56 53q14-7 14-23q-8 2-12 7M50 56v6
            M23 66q4.5-4 9 0t9 0t9 0t9 0t9 0t9 0`,
    },
    ancestralHall: {
        solid: `${drawRoof(44, 32, 13)}M44 53h5.3v11H44ZM50.7 53H56v11h-5.3ZM22 64h56v3H22Z`,
        lines: `M28 24q1 5 9 5h26q8 0 9-5M26 44v20M37 44v20M63 44v20M74 44v20M43 47h14v3H43Z
            M26 57h11M63 57h11${drawCircle(50, 24, 2.5)}`,
    },
    lanternHall: {
        solid: `M42 24h16v4H42ZM42 54h16v4H42ZM48 60h4l2 8h-8Z${drawCircle(25, 57, 4.5)}${drawCircle(75, 57, 4.5)}`,
        lines: `M50 18v6M42 28c-17 3-17 23 0 26h16c17-3 17-23 0-26M45 28c-9 6-9 20 0 26M55 28c9 6 9 20 0 26
            M50 28v32M25 48v18M75 48v18`,
    },
    gateTower: {
        solid: `${drawRoof(32, 21, 11)}M43 67V56a7 7 0 0 1 14 0v11Z`,
        lines: `M35 32v35M65 32v35M35 46H20v21h60V46H65M20 53h15M20 60h15M65 53h15M65 60h15
            M28 46v7M26 60v7M31 53v7M72 46v7M74 60v7M69 53v7M41 45h18${drawCircle(43, 38.5, 2.2)}${drawCircle(57, 38.5, 2.2)}`,
    },
    studyHall: {
        solid: `${drawRoof(33, 24, 11)}M21 44h3v20q14-3 26 2q12-5 26-2V44h3v23H21Z`,
        lines: `M50 42q-10-6-23-3v21q13-3 23 3q10-6 23-3V39q-13-3-23 3v21
            M33 44v11M38.5 44v8M44 46v11M56 46v8M61.5 44v11M67 44v7`,
    },
    monastery: {
        solid: 'M31 44h38v3h-3q2 13-7 15l4 5h-5l-3-4H45l-3 4h-5l4-5q-9-2-7-15h-3Z',
        lines: `M34 51q-10 0-8-11M66 51q10 0 8-11M43 44l-1-8M50 44V34M57 44l1-8
            M41 32q-4-3-1-6t-1-5M50 30q-4-3 0-6t0-6M59 32q4-3 1-6t1-5M18 66l6-8 6 8M70 66l6-8 6 8`,
    },
};

/** A spot whose drawing has no motif of its own gets the hills. */
export function getMotif(drawing: GuideDrawing): Motif {
    return MOTIFS[drawing] ?? HILLS;
}
