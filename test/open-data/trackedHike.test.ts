import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

import { describeTrackedHike } from '../support/describeTrackedHike';

const GPX_PATH = join(process.env.OPEN_DATA_DIRECTORY ?? '', 'recordings/hike_hk_lantau_north.gpx');

describeTrackedHike({
    readGpxText: () => readFile(GPX_PATH, 'utf8'),
    expectedLastPosition: { lat: 22.2483, lng: 113.9432 },
});
