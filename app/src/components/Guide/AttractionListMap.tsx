import type { Attraction } from '@waypost/common';
import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { useSelection } from '../Map/useSelection';
import { ResultsMap } from '../Trails/ResultsMap';
import { AttractionCard } from './AttractionCard';
import { useStyles } from './style';
import { useAttractionPins } from './useAttractionPins';

/** The list's pins, over a row of cards: those of the selected pin, or else all. */
export function AttractionListMap({ attractions }: { attractions: Attraction[] }): ReactElement {
    const styles = useStyles();
    const { pins, fitTo } = useAttractionPins(attractions);
    const [selectedPin, selectionProps] = useSelection(pins);
    const shownAttractions = selectedPin?.attractions ?? attractions;
    return (
        <ResultsMap
            pins={pins}
            fitTo={fitTo}
            {...selectionProps}
            card={
                <ScrollView
                    key={shownAttractions.map(({ id }) => id).join()}
                    horizontal
                    showsHorizontalScrollIndicator={false}
                    style={styles.mapCardRow}
                    contentContainerStyle={styles.mapCards}
                >
                    {shownAttractions.map((attraction) => (
                        <AttractionCard key={attraction.id} attraction={attraction} variant="map" />
                    ))}
                </ScrollView>
            }
        />
    );
}
