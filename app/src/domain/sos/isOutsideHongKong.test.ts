import { isOutsideHongKong } from './isOutsideHongKong';

it.each([
    ['Central', 22.2819, 114.1582],
    ['Tai O', 22.254, 113.862],
    ['Tung Ping Chau', 22.543, 114.433],
    ['Po Toi', 22.165, 114.26],
    ['Lo Wu station', 22.5283, 114.1133],
    ['Robin’s Nest', 22.545, 114.189],
])('locates %s in Hong Kong', (_, lat, lng) => {
    expect(isOutsideHongKong({ lat, lng, accuracyM: 10 })).toBe(false);
});

it.each([
    ['Shekou, south of Hong Kong’s northernmost land', 22.484, 113.915],
    ['Futian', 22.538, 114.055],
    ['Dongmen', 22.547, 114.118],
    ['Yantian', 22.557, 114.237],
    ['Macao', 22.1987, 113.5439],
    ['Wailingding Island', 22.1, 114.035],
    ['London', 51.5, -0.12],
])('locates %s outside Hong Kong', (_, lat, lng) => {
    expect(isOutsideHongKong({ lat, lng, accuracyM: 10 })).toBe(true);
});

it('treats an approximate fix that could be in Hong Kong as inside', () => {
    expect(isOutsideHongKong({ lat: 22.547, lng: 114.118, accuracyM: 3000 })).toBe(false);
});
