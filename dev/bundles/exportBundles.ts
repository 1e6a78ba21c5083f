import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { APP_DIRECTORY, runExpo } from '../runExpo';

const EXPORT_DIRECTORY = path.join(APP_DIRECTORY, 'dist');

export interface Bundle {
    platform: string;
    sizeBytes: number;
    /** The path of every module in the bundle. */
    sourcePaths: string[];
}

function readBundle(platform: string): Bundle {
    const directory = path.join(EXPORT_DIRECTORY, '_expo/static/js', platform);
    const fileName = readdirSync(directory).find((name) => name.endsWith('.hbc'));
    if (!fileName) {
        throw new Error(`${directory} must contain Hermes bytecode`);
    }
    const bytecodePath = path.join(directory, fileName);
    const { sources } = JSON.parse(readFileSync(`${bytecodePath}.map`, 'utf8')) as {
        sources: string[];
    };
    return { platform, sizeBytes: statSync(bytecodePath).size, sourcePaths: sources };
}

/** Exports the release Hermes bytecode of both platforms. */
export async function exportBundles(): Promise<Bundle[]> {
    await runExpo(APP_DIRECTORY, ['export', '--source-maps', '--output-dir', EXPORT_DIRECTORY], {
        EXPO_PUBLIC_API_URL: 'https://api.waypost.example',
    });
    return ['ios', 'android'].map(readBundle);
}
