import { act, fireEvent, screen } from '@testing-library/react-native';

import { flushPromises } from '../../dev/gateways/clock.fake';

/** A map draws nothing until it knows its size, and tests have no native layout. */
export async function layOutMaps() {
    const maps = await screen.findAllByTestId('route-map');
    await act(async () => {
        const nativeEvent = { layout: { x: 0, y: 0, width: 390, height: 600 } };
        maps.forEach((map) => fireEvent(map, 'layout', { nativeEvent }));
        await flushPromises();
    });
}
