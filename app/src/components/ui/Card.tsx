import {
    Children,
    Fragment,
    isValidElement,
    type PropsWithChildren,
    type ReactElement,
} from 'react';
import { View, type ViewProps } from 'react-native';

import { useCardStyles } from './style';

/** A padded card whose children are spaced 12 points apart. */
export function Card({ style, ...viewProps }: ViewProps): ReactElement {
    return <View style={[useCardStyles().card, style]} {...viewProps} />;
}

function Divider(): ReactElement {
    return <View style={useCardStyles().divider} />;
}

/** A card of rows with a divider between its direct children. */
export function RowGroup({ children }: PropsWithChildren): ReactElement {
    const rows = Children.toArray(children).filter(isValidElement);
    return (
        <View style={useCardStyles().rowGroup}>
            {rows.map((row, rowIndex) => (
                <Fragment key={row.key}>
                    {rowIndex > 0 && <Divider />}
                    {row}
                </Fragment>
            ))}
        </View>
    );
}
