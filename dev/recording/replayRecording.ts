import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { readGpxFixes } from './readGpxFixes';
import { replayFixes } from './replayFixes';

const USAGE = `Usage: npm run recording:replay -- [--ride] <file.gpx>

Records the file with the app's recording service and prints the record's figures as JSON.
  --ride  Sets the record's kind, which does not change its figures.`;

async function main(): Promise<void> {
    const { values: options, positionals } = parseArgs({
        options: { ride: { type: 'boolean' }, help: { type: 'boolean' } },
        allowPositionals: true,
    });
    const [filePath] = positionals;
    if (options.help) {
        console.log(USAGE);
        return;
    }
    if (filePath === undefined || positionals.length > 1) {
        throw new Error(USAGE);
    }
    // npm runs a script in the project's root; INIT_CWD is where the command was typed.
    const gpxText = await readFile(path.resolve(process.env.INIT_CWD ?? '', filePath), 'utf8');
    const segments = readGpxFixes(gpxText);
    const { record } = await replayFixes(segments, options.ride ? 'ride' : 'hike');
    const { id, outline, points, ...figures } = record;
    const fixCount = segments.flat().length;
    if (points.length === 0) {
        throw new Error(`${filePath} has no 2 usable fixes in a row among its ${fixCount} fixes`);
    }
    console.log(JSON.stringify({ ...figures, fixCount, pointCount: points.length }, null, 2));
}

main().catch((error: Error) => {
    console.error(error.message);
    process.exitCode = 1;
});
