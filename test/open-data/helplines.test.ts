import { readFileSync } from 'node:fs';
import path from 'node:path';

import { HELPLINES } from '../../content/src/helplines';

it('bundles exactly the helplines that the reference marks as publishable', () => {
    const referencePath = path.join(
        process.env.OPEN_DATA_DIRECTORY ?? '',
        'reference/helplines.tsv',
    );
    const expectedNumbers = readFileSync(referencePath, 'utf8')
        .split('\n')
        .map((line) => line.split('\t'))
        .filter(([, , , , recommendation]) => recommendation?.startsWith('publish'))
        .map(([number]) => number);

    expect(HELPLINES.map((helpline) => helpline.phone).sort()).toEqual(expectedNumbers.sort());
});
