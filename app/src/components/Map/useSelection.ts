import { useState } from 'react';

interface SelectionProps {
    selectedPinId: string | null;
    onPinPress: (pinId: string) => void;
}

/** Returns the item whose pin is selected, and the map's props. A second press deselects it. */
export function useSelection<Item extends { id: string }>(
    items: readonly Item[],
): [Item | undefined, SelectionProps] {
    const [selectedPinId, setSelectedPinId] = useState<string | null>(null);
    return [
        items.find(({ id }) => id === selectedPinId),
        {
            selectedPinId,
            onPinPress: (pinId) => setSelectedPinId(pinId === selectedPinId ? null : pinId),
        },
    ];
}
