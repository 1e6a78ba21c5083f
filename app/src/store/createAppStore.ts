import { configureStore, type Store } from '@reduxjs/toolkit';

import { createRootReducer, replaceServiceState, type RootState } from '../reducers/root.reducer';
import type { Services } from '../services/createServices';

/** Creates a store that mirrors the state of `services`. */
export function createAppStore(services: Services): Store<RootState> {
    const { gateways, i18n, initialization, ...statefulServices } = services;
    const serviceEntries = Object.entries(statefulServices);
    const initialState = Object.fromEntries(
        serviceEntries.map(([name, service]) => [name, service.state.get()]),
    ) as RootState;
    const store = configureStore({
        reducer: createRootReducer(initialState),
        // Both development checks walk the whole state, geometry included, on every fix.
        middleware: (getDefaultMiddleware) =>
            getDefaultMiddleware({ immutableCheck: false, serializableCheck: false }),
    });
    for (const [name, service] of serviceEntries) {
        service.state.subscribe((state) => store.dispatch(replaceServiceState({ [name]: state })));
    }
    return store;
}
