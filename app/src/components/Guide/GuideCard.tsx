import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Touchable } from '../ui';
import { DistrictHero } from './DistrictHero';

/** The More tab's entry to the district guide. */
export function GuideCard(): ReactElement {
    const navigation = useNavigation();
    return (
        <Touchable onPress={() => navigation.navigate('DistrictGuide')}>
            <DistrictHero isLink />
        </Touchable>
    );
}
