import type { RootState } from './root.reducer';

/** Only one camera view can be active: mount no other while this is true. */
export function selectIsTorchInUse(state: RootState): boolean {
    return state.flashlight.source === 'torch';
}

export function selectIsScreenFlashing(state: RootState): boolean {
    return state.flashlight.source === 'screen';
}

export function selectHasSignalBar({ flashlight, whistle }: RootState): boolean {
    return flashlight.source !== null || whistle.isOn || whistle.endReason !== null;
}
