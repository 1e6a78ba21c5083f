import { createAttractionPins } from './attractionPins';

it('gives attractions at one location a shared pin', () => {
    const market = { list: 'food', lat: 22.5446, lng: 114.225 };

    const pins = createAttractionPins([
        { ...market, id: 'chicken', rank: 1, title: 'Chicken' },
        { ...market, id: 'pork', rank: 2, title: 'Pork' },
        { ...market, id: 'cake', rank: 3, title: 'Cake', lat: 22.55 },
    ]);

    expect(pins).toMatchObject([
        { label: '1+', title: 'Chicken, Pork' },
        { label: '3', title: 'Cake' },
    ]);
});
