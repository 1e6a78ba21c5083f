import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { gpx } from '@tmcw/togeojson';
import { calculateLineLengthM, calculatePathLengthM, type Path } from '@waypost/common';
import { DOMParser } from '@xmldom/xmldom';

import { convertPathToLines, type Line } from '../../app/src/domain/map/lines';
import { sumBy } from '../../app/src/domain/recording/activityFigures';
import { INITIAL_GUIDE_STATE, RouteGuide } from '../../app/src/domain/recording/routeGuide';
import { createFix } from '../../dev/gateways/location.fake';
import { readGpxFixes } from '../../dev/recording/readGpxFixes';
import { replayFixes } from '../../dev/recording/replayFixes';
import { samplePositions } from '../../dev/recording/simulateMovement';

const STEP_M = 15;

function listFiles(directory: string, extension: string) {
    const directoryPath = path.join(process.env.OPEN_DATA_DIRECTORY ?? '', directory);
    return readdirSync(directoryPath, { recursive: true, encoding: 'utf8' })
        .filter((name) => name.endsWith(extension))
        .map((name) => ({ name, text: readFileSync(path.join(directoryPath, name), 'utf8') }));
}

describe('real recordings', () => {
    const recordings = listFiles('recordings', '.gpx');

    it('measure the Zeeland ride within 2% of the 21,641 m that its recorder states', async () => {
        const text = recordings.find(({ name }) => name.includes('zeeland'))?.text ?? '';

        const { record } = await replayFixes(readGpxFixes(text), 'ride');

        expect(Math.abs(record.distanceM / 21_641 - 1)).toBeLessThan(0.02);
    });

    it.each(recordings)('give sensible figures for $name', async ({ text }) => {
        const segments = readGpxFixes(text);

        const { record } = await replayFixes(segments, 'hike');

        const rawDistanceM = sumBy(segments, calculateLineLengthM);
        expect(record.distanceM).toBeLessThanOrEqual(rawDistanceM + 1);
        expect(record.distanceM).toBeGreaterThan(0.8 * rawDistanceM);
        expect(record.movingTimeS).toBeLessThanOrEqual(record.durationS);
        expect(record.avgSpeedKmh).toBeGreaterThan(1);
        expect(record.maxSpeedKmh).toBeLessThanOrEqual(60);
    });
});

describe('real routes', () => {
    const trails = listFiles('content/trails', 'json').flatMap(
        ({ text }) => JSON.parse(text).features,
    );
    const cycleRoutes = listFiles('content/cycle-routes', '.gpx').map(({ text }) =>
        gpx(new DOMParser().parseFromString(text, 'text/xml')).features.find(({ geometry }) =>
            geometry?.type.endsWith('LineString'),
        ),
    );
    const paths: Path[] = [...trails, ...cycleRoutes].map(({ geometry }) => geometry);

    function listWalks(routePath: Path, direction: string) {
        const lines = convertPathToLines(routePath);
        const reverseLine = (line: Line) => [...line].reverse();
        return (direction === 'forward' ? lines : lines.map(reverseLine).reverse()).map((line) =>
            samplePositions(line, STEP_M),
        );
    }

    it('are 168 trails and 16 cycle routes', () => {
        expect([trails.length, cycleRoutes.length]).toEqual([168, 16]);
    });

    it.each(['forward', 'in reverse'])(
        'give no off-trail warning when walked %s',
        async (direction) => {
            for (const routePath of paths) {
                let t = 0;
                const segments = listWalks(routePath, direction).map((positions) =>
                    positions.map((position) => createFix({ ...position, t: (t += 10_000) })),
                );

                const { record, warningCount } = await replayFixes(segments, 'hike', {
                    id: 'route',
                    name: 'Route',
                    path: routePath,
                });

                expect(warningCount).toBe(0);
                expect(record.points.length).toBeGreaterThan(1);
            }
        },
    );

    it.each(['forward', 'in reverse'])(
        'count down their length within 100 m when walked %s',
        (direction) => {
            const errorsM = paths
                .filter(({ type }) => type === 'LineString')
                .map((routePath) => {
                    const guide = new RouteGuide(routePath, INITIAL_GUIDE_STATE);
                    const lengthM = calculatePathLengthM(routePath);
                    const stepErrorsM = listWalks(routePath, direction)[0].map(
                        (position, index) => {
                            guide.advanceProgress(position, STEP_M);
                            return Math.abs(guide.getRemainingM() - (lengthM - index * STEP_M));
                        },
                    );
                    return Math.max(...stepErrorsM);
                });

            expect(errorsM.filter((errorM) => errorM > 100)).toEqual([]);
        },
    );
});
