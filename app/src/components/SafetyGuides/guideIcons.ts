import type { IconName } from '../ui';

const ICONS_BY_GUIDE_ID: Record<string, IconName> = {
    fire: 'fire-extinguisher',
    home: 'home-lock',
    scams: 'phone-alert',
    typhoon: 'weather-hurricane',
    rainstorm: 'weather-pouring',
    landslip: 'landslide',
    lost: 'map-marker-question',
    hiking: 'hiking',
    'hill-fire': 'pine-tree-fire',
    cycling: 'bike',
    water: 'swim',
    'before-a-trip': 'bag-suitcase',
    'theft-abroad': 'passport',
    earthquake: 'home-alert',
    'crowd-attack': 'run-fast',
};

/** A guide that an editor adds gets a general icon. */
export function getGuideIcon(guideId: string): IconName {
    return ICONS_BY_GUIDE_ID[guideId] ?? 'shield-check';
}
