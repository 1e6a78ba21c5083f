import type { FeaturedDistrict } from '@waypost/common';

import { sortByRank } from '../../domain/guide/attractions';
import { useCollection } from '../../providers/useCollection';

export function useFeaturedDistrict(): FeaturedDistrict | undefined {
    return sortByRank(useCollection('featured-districts').items)[0];
}
