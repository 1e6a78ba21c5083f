import { render } from '@testing-library/react-native';
import Svg from 'react-native-svg';

import { DRAWINGS } from './drawings';

// On a phone, react-native-svg parses each transform itself and only logs one that it rejects.
it.each(Object.entries(DRAWINGS))('renders %s without an error', (_name, { Content, viewBox }) => {
    const logError = jest.spyOn(console, 'error');

    render(
        <Svg viewBox={viewBox}>
            <Content />
        </Svg>,
    );

    expect(logError).not.toHaveBeenCalled();
});
