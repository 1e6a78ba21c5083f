import {
    mdiAccountTieOutline,
    mdiBike,
    mdiBoomGateOutline,
    mdiCompassOutline,
    mdiEarth,
    mdiBagSuitcaseOutline,
    mdiHiking,
    mdiHospitalBuilding,
    mdiMapMarkerStarOutline,
    mdiMedicalBag,
    mdiParking,
    mdiPhoneOutline,
    mdiShieldCheckOutline,
    mdiSignText,
    mdiTent,
    mdiTerrain,
    mdiTranslate,
} from '@mdi/js';
import type { CollectionName } from '@waypost/common';

export const COLLECTION_GROUPS = ['Outdoor', 'Safety and help', 'Travel'] as const;

export interface CollectionInfo {
    title: string;
    /** One item, as in "Add trail". */
    itemName: string;
    icon: string;
    group: (typeof COLLECTION_GROUPS)[number];
}

function defineInfo(
    group: CollectionInfo['group'],
    title: string,
    itemName: string,
    icon: string,
): CollectionInfo {
    return { group, title, itemName, icon };
}

export const COLLECTION_INFO: Record<CollectionName, CollectionInfo> = {
    trails: defineInfo('Outdoor', 'Hiking trails', 'trail', mdiHiking),
    'cycle-routes': defineInfo('Outdoor', 'Cycle routes', 'route', mdiBike),
    parking: defineInfo('Outdoor', 'Bicycle parking', 'parking site', mdiParking),
    'distance-posts': defineInfo('Outdoor', 'Distance posts', 'post', mdiSignText),
    amenities: defineInfo('Outdoor', 'Trail amenities', 'amenity', mdiTent),
    terrain: defineInfo('Outdoor', 'Terrain', 'map feature', mdiTerrain),
    facilities: defineInfo('Safety and help', 'Nearby help', 'facility', mdiHospitalBuilding),
    helplines: defineInfo('Safety and help', 'Helplines', 'helpline', mdiPhoneOutline),
    'first-aid': defineInfo('Safety and help', 'First aid', 'topic', mdiMedicalBag),
    'safety-guides': defineInfo('Safety and help', 'Safety guides', 'guide', mdiShieldCheckOutline),
    'emergency-numbers': defineInfo('Travel', 'Emergency numbers', 'destination', mdiEarth),
    'control-points': defineInfo('Travel', 'Control points', 'control point', mdiBoomGateOutline),
    consulates: defineInfo('Travel', 'Consulates', 'consulate', mdiAccountTieOutline),
    customs: defineInfo('Travel', 'Customs', 'article', mdiBagSuitcaseOutline),
    phrases: defineInfo('Travel', 'Phrasebook', 'phrase', mdiTranslate),
    'featured-districts': defineInfo(
        'Travel',
        'Featured district',
        'district',
        mdiMapMarkerStarOutline,
    ),
    attractions: defineInfo('Travel', 'District guide', 'attraction', mdiCompassOutline),
};
