import { mkdir } from 'node:fs/promises';
import path from 'node:path';

import { BRAND_COLORS } from '@waypost/common';
import sharp from 'sharp';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../app/assets/brand');
const { teal, green, mint, lime, white } = BRAND_COLORS;

const PLATE = '<rect x="22" y="18" width="56" height="42" rx="10"/>';
const POST = '<rect x="44" y="56" width="12" height="30" rx="3"/>';
/** A "W" that is also a ridge line. */
const LETTER =
    '<path d="M33 30l8 19 9-15 9 15 8-19" fill="none" stroke-width="6" stroke-linecap="round" stroke-linejoin="round"/>';

const DISTANCE_POST = `<g fill="${teal}">${PLATE}${POST}</g><g stroke="${lime}">${LETTER}</g>`;
const LANDSCAPE = `
    <rect x="-30" y="-30" width="160" height="160" fill="#DDF3EE"/>
    <path d="M-30 84L8 62q4-2 8 0l30 16 34-17q4-2 8 0l42 25v44H-30z" fill="${mint}"/>
    <path d="M-30 90q40-18 80-9t80-4v53H-30z" fill="${green}"/>`;
const SILHOUETTE = `
    <mask id="post"><g fill="white">${PLATE}${POST}</g><g stroke="black">${LETTER}</g></mask>
    <rect width="100" height="100" fill="${white}" mask="url(#post)"/>`;

/** Android masks an adaptive icon to its middle two thirds. */
const ADAPTIVE_VIEW_BOX = '-28 -26 156 156';

const ICONS = [
    { name: 'icon', size: 1024, viewBox: '0 0 100 100', markup: LANDSCAPE + DISTANCE_POST },
    {
        name: 'adaptive-icon',
        size: 1024,
        viewBox: ADAPTIVE_VIEW_BOX,
        markup: LANDSCAPE + DISTANCE_POST,
    },
    { name: 'monochrome-icon', size: 1024, viewBox: ADAPTIVE_VIEW_BOX, markup: SILHOUETTE },
    { name: 'notification-icon', size: 96, viewBox: '12 14 76 76', markup: SILHOUETTE },
    {
        name: 'splash-icon',
        size: 1024,
        viewBox: '-4 -2 108 108',
        markup: `<clipPath id="disc"><circle cx="50" cy="52" r="54"/></clipPath><g clip-path="url(#disc)">${LANDSCAPE}</g>${DISTANCE_POST}`,
    },
];

/** Writes the app's icons. Run it with `npm run assets:generate`. */
async function generateIcons(): Promise<void> {
    await mkdir(OUTPUT_DIRECTORY, { recursive: true });
    for (const { name, size, viewBox, markup } of ICONS) {
        const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="${viewBox}">${markup}</svg>`;
        await sharp(Buffer.from(svg)).toFile(path.join(OUTPUT_DIRECTORY, `${name}.png`));
    }
}

void generateIcons();
