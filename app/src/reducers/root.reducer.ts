import { createAction, type Reducer } from '@reduxjs/toolkit';

import type { StatefulServices } from '../services/createServices';

/** The state of each service, under the service's name. */
export type RootState = {
    [Name in keyof StatefulServices]: ReturnType<StatefulServices[Name]['state']['get']>;
};

export const replaceServiceState = createAction<Partial<RootState>>('services/replaceState');

/**
 * The services own the state, because the background task changes it without a store. This is
 * not an Immer reducer: Immer would walk and freeze the trail and terrain geometry.
 */
export function createRootReducer(initialState: RootState): Reducer<RootState> {
    return (state = initialState, action) =>
        replaceServiceState.match(action) ? { ...state, ...action.payload } : state;
}
