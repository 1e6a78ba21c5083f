import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { formatGridReference } from '@waypost/common';

import { isOutsideHongKong } from '../../app/src/domain/sos/isOutsideHongKong';
import { EMERGENCY_NUMBERS } from '../../content/src/emergencyNumbers';

const resolvePath = (...segments: string[]) =>
    path.join(process.env.OPEN_DATA_DIRECTORY ?? '', ...segments);
const readText = (...segments: string[]) => readFileSync(resolvePath(...segments), 'utf8');

describe('grid references', () => {
    interface ReferenceValue {
        lat: number;
        lng: number;
        expected_grid_reference?: string;
        expected_easting?: number;
        expected_northing?: number;
    }
    const values: ReferenceValue[] = JSON.parse(readText('reference/grid_reference_values.json'));
    const truncateToHectometres = (metres = 0) => String(metres).slice(-5, -2);

    it.each(values)('matches the published value at $lat, $lng', (value) => {
        const expectedEnding =
            value.expected_grid_reference ??
            [value.expected_easting, value.expected_northing].map(truncateToHectometres).join(' ');

        expect(formatGridReference(value)).toMatch(new RegExp(`${expectedEnding}$`));
    });
});

describe('emergency numbers', () => {
    const countryBlocks = readText('reference/emergency_numbers.textproto').split('countries {');

    function findSourceEntry(countryCode: string, phone: string) {
        return countryBlocks
            .find((block) => block.includes(`iso_code: "${countryCode}"`))
            ?.split('eccs {')
            .find((entry) => entry.includes(`phone_number: "${phone}"`));
    }

    it('has no number or service label that the source lacks', () => {
        const unsupportedNumbers = EMERGENCY_NUMBERS.flatMap(({ countryCode, numbers }) =>
            numbers.filter(({ phone, services }) => {
                const entry = findSourceEntry(countryCode, phone);
                return (
                    !entry ||
                    services.some(
                        (service) =>
                            service !== 'general' && !entry.includes(service.toUpperCase()),
                    )
                );
            }),
        );

        expect(unsupportedNumbers).toEqual([]);
    });

    it('covers every country in the travel alert index', () => {
        const alertCountryCodes = readdirSync(resolvePath('feeds/travel-alerts')).flatMap(
            (fileName) =>
                [
                    ...readText('feeds/travel-alerts', fileName).matchAll(
                        /"countryCode": "(\w+)"/g,
                    ),
                ].map((match) => match[1]),
        );

        expect(alertCountryCodes.length).toBeGreaterThan(0);
        expect(EMERGENCY_NUMBERS.map((item) => item.countryCode)).toEqual(
            expect.arrayContaining(alertCountryCodes),
        );
    });
});

it('locates every distance post in Hong Kong', () => {
    const posts = readText('content/distance-posts/distance_posts.csv')
        .trim()
        .split('\n')
        .slice(1)
        .map((line) => line.split(','))
        .map(([id, lat, lng]) => ({ id, lat: Number(lat), lng: Number(lng), accuracyM: 0 }));

    expect(posts.length).toBeGreaterThan(0);
    expect(posts.filter(isOutsideHongKong)).toEqual([]);
});
