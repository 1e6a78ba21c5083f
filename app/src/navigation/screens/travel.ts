import type { Phrase } from '@waypost/common';

import { BorderWaitsScreen } from '../../components/BorderWaits/BorderWaitsScreen';
import { ConsulatesScreen } from '../../components/Consulates/ConsulatesScreen';
import { CustomsScreen } from '../../components/Customs/CustomsScreen';
import { DestinationScreen } from '../../components/Destination/DestinationScreen';
import { PhrasebookScreen } from '../../components/Phrasebook/PhrasebookScreen';
import { PhraseCardScreen } from '../../components/Phrasebook/PhraseCardScreen';
import type { FeatureScreens } from '../featureScreens';

export interface TravelParamList {
    Phrasebook: undefined;
    PhraseCard: { phrase: Phrase };
    Consulates: undefined;
    Destination: { countryCode: string };
    Customs: undefined;
    BorderWaits: undefined;
}

export const travelScreens: FeatureScreens<TravelParamList> = {
    inTabs: {
        Phrasebook: PhrasebookScreen,
        Consulates: ConsulatesScreen,
        Destination: DestinationScreen,
        Customs: CustomsScreen,
        BorderWaits: BorderWaitsScreen,
    },
    fullScreen: { PhraseCard: PhraseCardScreen },
};
