import { useSelector } from 'react-redux';

import type { RootState } from '../reducers/root.reducer';

export const useAppSelector = useSelector.withTypes<RootState>();
