import { useGateways } from '../../providers/ServicesProvider';
import type { RootState } from '../../reducers/root.reducer';
import { useAppSelector } from '../../store/useAppSelector';

/**
 * Selects a value that changes with each fix. It does not re-render while the app is in the
 * background, where a recording spends most of its time.
 */
export function useLiveSelector<Value>(selectValue: (state: RootState) => Value): Value {
    const { lifecycle } = useGateways();
    return useAppSelector(
        selectValue,
        (previous, next) => previous === next || !lifecycle.isInForeground(),
    );
}
