import { GEOMETRY_FIELD_SCHEMAS } from './geometrySchemas';

const LINE = [
    [114.1, 22.2],
    [114.2, 22.3, 120],
];

it.each([
    ['a line', { type: 'LineString', coordinates: LINE }, true],
    ['two lines', { type: 'MultiLineString', coordinates: [LINE, LINE] }, true],
    ['a line of one position', { type: 'LineString', coordinates: [LINE[0]] }, false],
    ['a position with text', { type: 'LineString', coordinates: [...LINE, ['114', '22']] }, false],
    ['a line in place of a list of lines', { type: 'MultiLineString', coordinates: LINE }, false],
])('validates %s as a path', (_description, path, expected) => {
    expect(GEOMETRY_FIELD_SCHEMAS.path.safeParse(path).success).toBe(expected);
});
