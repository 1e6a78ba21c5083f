import type { StoredCustomsArticle } from '@waypost/common';

import { defineText } from '../defineText';
import { DECLARE_EXCESS, DO_NOT_CARRY } from './advice';

const category = defineText('Tobacco and liquor', '煙草及酒類', '烟草及酒类');

export const TOBACCO_AND_LIQUOR: StoredCustomsArticle[] = [
    {
        id: 'alternative-smoking-products',
        category,
        direction: 'import',
        status: 'prohibited',
        name: defineText('E-cigarettes and heated tobacco', '電子煙及加熱煙', '电子烟及加热烟'),
        description: defineText(
            'No quantity may be brought in, even for your own use. This covers herbal cigarettes, parts and liquids too.',
            '任何數量均不得帶入，自用亦不例外，包括草本煙、配件及煙油。',
            '任何数量均不得带入，自用也不例外，包括草本烟、配件及烟油。',
        ),
        advice: defineText(
            'Dispose of them before you travel to Hong Kong.',
            '來港前請先棄置。',
            '来港前请先丢弃。',
        ),
        keywords: defineText(
            'vapes vaping e-cigs ecigs pods juice iqos heets',
            '煙彈 煙油 霧化器 另類吸煙產品',
            '烟弹 烟油 雾化器 另类吸烟产品',
        ),
    },
    {
        id: 'smokeless-tobacco',
        category,
        direction: 'import',
        status: 'prohibited',
        name: defineText('Smokeless tobacco', '無煙煙草產品', '无烟烟草产品'),
        description: defineText(
            'Smokeless tobacco products are banned.',
            '無煙煙草產品屬違禁品。',
            '无烟烟草产品属违禁品。',
        ),
        advice: DO_NOT_CARRY,
        keywords: defineText('chewing snus', '嚼煙 口含煙', '嚼烟 口含烟'),
    },
    {
        id: 'tobacco',
        category,
        direction: 'import',
        status: 'controlled',
        name: defineText('Cigarettes and tobacco', '香煙及煙草', '香烟及烟草'),
        description: defineText(
            'At 18 or over you may bring in, duty-free and for your own use, 19 cigarettes, or 1 cigar (25 g in total if more than one), or 25 g of other tobacco.',
            '年滿 18 歲可免稅攜帶 19 支香煙，或 1 支雪茄（多於 1 支則總重不超過 25 克），或 25 克其他煙草，只限自用。',
            '年满 18 岁可免税携带 19 支香烟，或 1 支雪茄（多于 1 支则总重不超过 25 克），或 25 克其他烟草，仅限自用。',
        ),
        advice: DECLARE_EXCESS,
        keywords: defineText(
            'cigars smokes smoking cartons duty free',
            '煙仔 雪茄 免稅',
            '卷烟 雪茄 免税',
        ),
    },
    {
        id: 'liquor',
        category,
        direction: 'import',
        status: 'controlled',
        name: defineText(
            'Liquor above 30% alcohol',
            '酒精濃度逾 30% 的酒類',
            '酒精浓度超过 30% 的酒类',
        ),
        description: defineText(
            'At 18 or over you may bring in 1 litre duty-free for your own use. Hong Kong ID card holders must have been away for at least 24 hours.',
            '年滿 18 歲可免稅攜帶 1 公升自用。香港身份證持有人須離港不少於 24 小時。',
            '年满 18 岁可免税携带 1 升自用。香港身份证持有人须离港不少于 24 小时。',
        ),
        advice: DECLARE_EXCESS,
        keywords: defineText(
            'spirits whisky whiskey brandy vodka gin rum baijiu maotai wine beer drinks duty free',
            '烈酒 威士忌 白蘭地 白酒 茅台 免稅',
            '烈酒 威士忌 白兰地 白酒 茅台 免税',
        ),
    },
];
