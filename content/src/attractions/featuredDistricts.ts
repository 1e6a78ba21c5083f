import type { StoredFeaturedDistrict } from '@waypost/common';

import { defineText } from '../defineText';

export const FEATURED_DISTRICTS: StoredFeaturedDistrict[] = [
    {
        id: 'north-district',
        name: defineText('North District', '北區', '北区'),
        tagline: defineText(
            'Sha Tau Kok, islands and walled villages',
            '沙頭角、離島與圍村',
            '沙头角、离岛与围村',
        ),
        introduction: defineText(
            'Walk Hong Kong’s longest pier, eat Hakka food and step through old village gates. Sha Tau Kok town needs a Closed Area Permit.',
            '走過全港最長的碼頭，嘗客家菜，穿過古老的圍門。進入沙頭角墟需要禁區許可證。',
            '走过全港最长的码头，尝客家菜，穿过古老的围门。进入沙头角墟需要禁区许可证。',
        ),
        rank: 1,
        drawing: 'bayAndHills',
        photoUrl: null,
    },
];
