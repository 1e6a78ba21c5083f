import type { CameraFacing } from '../../app/src/domain/arCamera/photoFrame';

const LANDSCAPE = `
    <linearGradient id="sky" x2="0" y2="1">
        <stop stop-color="#5f93c4"/><stop offset=".6" stop-color="#dfe8ea"/>
    </linearGradient>
    <path fill="url(#sky)" d="M0 0h300v400H0Z"/>
    <path fill="#869fa8" d="M0 215l50-48 38 26 52-52 60 56 44-24 56 40v60H0Z"/>
    <path fill="#55766a" d="M0 205q60 0 120 40t180-22v60H0Z"/>
    <path fill="#4a7f96" d="M0 255h300v145H0Z"/>
    <path fill="#3d5a44" d="M0 330q90-24 170 22t130 18v30H0Z"/>`;

const PORTRAIT = `
    <path fill="#b5533c" d="M40 400q6-106 110-106t110 106Z"/>
    <path fill="#d9a47e" d="M130 250h40v48q-20 20-40 0Z"/>
    <ellipse fill="#2b2320" cx="150" cy="186" rx="62" ry="66"/>
    <path fill="#ebbb96" d="M96 190q50-6 76-38 12 26 32 38 0 78-54 80t-54-80Z"/>
    <path fill="none" stroke="#2b2320" stroke-width="5" stroke-linecap="round"
        d="M128 204v4m44-4v4m-38 28q16 14 32 0"/>`;

const LABEL = `
    <rect x="82" y="274" width="136" height="20" rx="10" fill="#0d0e0e" opacity=".6"/>
    <text x="150" y="288" fill="#fff" font-family="sans-serif" font-size="11"
        text-anchor="middle">Sample camera scene</text>`;

/** Returns a data URL of what the fake camera sees. */
export function createSampleSceneUri(facing: CameraFacing): string {
    const svg =
        '<svg xmlns="http://www.w3.org/2000/svg" width="1536" height="2048" viewBox="0 0 300 400">' +
        `${LANDSCAPE}${facing === 'front' ? PORTRAIT : ''}${LABEL}</svg>`;
    return `data:image/svg+xml;base64,${btoa(svg)}`;
}
