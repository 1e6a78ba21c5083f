import { BRAND_COLORS } from '@waypost/common';
import type { ReactElement } from 'react';

import classes from './style.module.css';

/** Ridges at dusk, with a trail that leads to a distance post. */
export function HillsArtwork(): ReactElement {
    const { green, lime, mint, teal, black } = BRAND_COLORS;
    return (
        <svg
            className={classes.artwork}
            viewBox="0 0 640 460"
            preserveAspectRatio="xMidYMax slice"
            aria-hidden
        >
            <circle cx="470" cy="130" r="54" fill={lime} />
            <path
                d="M0 190c60-20 100-92 160-96s92 86 150 90 84-44 140-40 110 70 190 56v260H0Z"
                fill="#2F6468"
            />
            <path d="M0 270c80-6 130-70 210-62s110 62 190 44 130-80 240-50v258H0Z" fill={green} />
            <path d="M0 330c110-40 200 30 320 14s200-70 320-40v156H0Z" fill="#3F9C88" />
            <path d="M0 400c140-50 260-20 380 0s180 0 260-20v80H0Z" fill={mint} />
            <path
                d="M300 460c-10-40 120-50 110-92s-150-30-150-70 70-30 40-66"
                fill="none"
                stroke="white"
                strokeWidth="4"
                strokeDasharray="1 12"
                strokeLinecap="round"
            />
            <rect x="152" y="272" width="16" height="146" rx="4" fill={black} />
            <rect x="100" y="284" width="120" height="56" rx="10" fill={teal} />
            <text x="160" y="323" textAnchor="middle" fontSize="32" fontWeight="700" fill={lime}>
                W001
            </text>
        </svg>
    );
}
