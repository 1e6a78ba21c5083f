import * as flagSvgs from 'country-flag-icons/string/3x2';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';

import { IconTile } from './Icon';
import { ICON_TILE_SIZE, useCardStyles } from './style';

const FLAG_SVGS: Partial<Record<string, string>> = flagSvgs;

interface FlagProps {
    countryCode: string;
    width?: number;
}

export function Flag({ countryCode, width = ICON_TILE_SIZE }: FlagProps): ReactElement {
    const styles = useCardStyles();
    const svg = FLAG_SVGS[countryCode];
    if (!svg) {
        return <IconTile name="earth" />;
    }
    return (
        <View aria-hidden style={styles.flag}>
            <SvgXml xml={svg} width={width} height={(width * 2) / 3} />
        </View>
    );
}
