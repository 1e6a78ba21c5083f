import { AppState } from 'react-native';

import { ExpoLifecycleGateway } from './lifecycle.expo';

it('reports inactive and background as one change', () => {
    AppState.currentState = 'active';
    const listener = jest.fn();
    new ExpoLifecycleGateway().onForegroundChange(listener);

    for (const state of ['inactive', 'background', 'active'] as const) {
        jest.mocked(AppState.addEventListener).mock.lastCall[1](state);
    }

    expect(listener.mock.calls).toEqual([[false], [true]]);
});
