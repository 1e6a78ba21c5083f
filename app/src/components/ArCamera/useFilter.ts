import { useCallback, useState } from 'react';

import { transformSticker, type StickerChange } from '../../domain/arCamera/stickers';
import { FILTERS, type Filter, type Sticker } from './filters';

interface FilterState {
    filter: Filter;
    stickers: Sticker[];
    selectedIndex: number;
}

export interface FilterControls extends FilterState {
    /** Also returns the filter's stickers to their initial placements. */
    selectFilter: (filter: Filter) => void;
    selectSticker: (index: number) => void;
    changeSelectedSticker: (change: StickerChange) => void;
}

function createFilterState(filter: Filter): FilterState {
    return { filter, stickers: filter.stickers, selectedIndex: 0 };
}

export function useFilter(): FilterControls {
    const [state, setState] = useState(createFilterState(FILTERS[0]));
    return {
        ...state,
        selectFilter: useCallback((filter) => setState(createFilterState(filter)), []),
        selectSticker: (selectedIndex) => setState((previous) => ({ ...previous, selectedIndex })),
        changeSelectedSticker: (change) =>
            setState((previous) => ({
                ...previous,
                stickers: previous.stickers.map((sticker, index) =>
                    index === previous.selectedIndex ? transformSticker(sticker, change) : sticker,
                ),
            })),
    };
}
