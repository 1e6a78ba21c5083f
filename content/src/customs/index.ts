import type { StoredCustomsArticle } from '@waypost/common';

import { DRUGS_AND_MEDICINES } from './drugsAndMedicines';
import { FOOD_AND_NATURE } from './foodAndNature';
import { MONEY_AND_GOODS } from './moneyAndGoods';
import { TOBACCO_AND_LIQUOR } from './tobaccoAndLiquor';
import { WEAPONS } from './weapons';

export const CUSTOMS_ARTICLES: StoredCustomsArticle[] = [
    ...TOBACCO_AND_LIQUOR,
    ...DRUGS_AND_MEDICINES,
    ...FOOD_AND_NATURE,
    ...WEAPONS,
    ...MONEY_AND_GOODS,
];
