import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

import { formatFeedDate, getHourStart, type FeedReplay } from './feedReplay';

const DATE_PATTERN = /\d{4}-\d\d(-\d\d)?/;
const TIME_FIELD_PATTERN = /"(recordTime|issueTime|updateTime)":\s*"[^"]*"/g;
const FORECAST_DATE_PATTERN = /"forecastDate":\s*"\d{8}"/g;

function getCaptureDate(fileName: string): string {
    return DATE_PATTERN.exec(fileName)?.[0] ?? '';
}

/** Reads the file whose name starts with `prefix` and has the latest date. */
async function readLatestCapture(directory: string, prefix = ''): Promise<string> {
    const fileName = (await readdir(directory))
        .filter((name) => name.startsWith(prefix))
        .sort((first, second) => getCaptureDate(first).localeCompare(getCaptureDate(second)))
        .at(-1);
    if (fileName === undefined) {
        throw new Error(`${directory} has no file whose name starts with "${prefix}"`);
    }
    return readFile(path.join(directory, fileName), 'utf8');
}

/** Moves a capture to the present; the API does not serve a forecast of past days. */
function shiftWeatherTimes(text: string): string {
    let dayCount = 0;
    return text
        .replace(TIME_FIELD_PATTERN, `"$1":"${getHourStart()}"`)
        .replace(FORECAST_DATE_PATTERN, () => `"forecastDate":"${formatFeedDate(++dayCount)}"`);
}

/** Replays the latest capture of each feed in `feedsDirectory`. */
export function createCapturedFeeds(feedsDirectory: string): FeedReplay {
    return {
        // Travel alerts stay in force for months; the other captures describe one past moment.
        sampleFeedNames: ['weather', 'traffic', 'border'],
        async getResponse(name, { dataType = '', lang = '' }) {
            const directory = path.join(feedsDirectory, name);
            if (name !== 'weather') {
                return readLatestCapture(directory);
            }
            // The API reads only codes and numbers from these two, so any language serves.
            const isLanguageNeutral = dataType === 'rhrread' || dataType === 'warnsum';
            const prefix = `${dataType.toLowerCase()}_${isLanguageNeutral ? '' : lang}`;
            return shiftWeatherTimes(await readLatestCapture(directory, prefix));
        },
    };
}
