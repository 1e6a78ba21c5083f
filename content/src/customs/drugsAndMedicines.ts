import type { StoredCustomsArticle } from '@waypost/common';

import { defineText } from '../defineText';
import { OBTAIN_LICENCE } from './advice';

const category = defineText('Drugs and medicines', '毒品及藥物', '毒品及药物');

export const DRUGS_AND_MEDICINES: StoredCustomsArticle[] = [
    {
        id: 'cannabis',
        category,
        direction: 'both',
        status: 'prohibited',
        name: defineText('Cannabis and CBD products', '大麻及 CBD 產品', '大麻及 CBD 产品'),
        description: defineText(
            'CBD is a dangerous drug in Hong Kong, also in food and skin care. Possession can mean a HK$1 million fine and 7 years in prison.',
            'CBD（大麻二酚）在香港屬危險藥物，包括食品及護膚品。管有最高可被罰款 100 萬港元及監禁 7 年。',
            'CBD（大麻二酚）在香港属危险药物，包括食品及护肤品。持有最高可被罚款 100 万港元及监禁 7 年。',
        ),
        advice: defineText(
            'Check labels for CBD, cannabidiol or THC, and leave such products behind.',
            '留意標籤有否 CBD、cannabidiol 或 THC 字樣，切勿攜帶。',
            '留意标签有无 CBD、cannabidiol 或 THC 字样，切勿携带。',
        ),
        keywords: defineText(
            'weed marijuana hemp thc cannabidiol oil gummies edibles cosmetics',
            '大麻油 軟糖 化妝品',
            '大麻油 软糖 化妆品',
        ),
    },
    {
        id: 'dangerous-drugs',
        category,
        direction: 'both',
        status: 'prohibited',
        name: defineText('Dangerous drugs', '危險藥物', '危险药物'),
        description: defineText(
            'Includes psychotropic substances and etomidate. Trafficking can mean a HK$5 million fine and life imprisonment.',
            '包括精神藥物及依托咪酯。販運最高可被罰款 500 萬港元及終身監禁。',
            '包括精神药物及依托咪酯。贩运最高可被罚款 500 万港元及终身监禁。',
        ),
        advice: defineText(
            'Never carry them, and never carry a parcel for someone else.',
            '切勿攜帶，亦不要替他人攜帶物品。',
            '切勿携带，也不要替他人携带物品。',
        ),
        keywords: defineText(
            'narcotics cocaine heroin ketamine meth ecstasy space oil',
            '毒品 太空油 可卡因 海洛英 冰毒',
            '毒品 太空油 可卡因 海洛因 冰毒',
        ),
    },
    {
        id: 'medicines',
        category,
        direction: 'both',
        status: 'controlled',
        name: defineText('Medicines and antibiotics', '藥物及抗生素', '药物及抗生素'),
        description: defineText(
            'A reasonable amount for your own use, in your own baggage, may be exempt from licensing. Antibiotics, Part 1 poisons and medicines that are dangerous drugs need a prescription.',
            '個人行李內合理數量的自用藥物或可豁免領證。抗生素、第 1 部毒藥及屬危險藥物的藥品須有處方。',
            '个人行李内合理数量的自用药物或可豁免领证。抗生素、第 1 部毒药及属危险药物的药品须有处方。',
        ),
        advice: defineText(
            'Carry the prescription. If a medicine may be a dangerous drug, ask the Department of Health before you travel whether it needs a licence too.',
            '請帶備處方。如藥物可能屬危險藥物，出發前向衞生署查詢是否另須許可證。',
            '请携带处方。如药物可能属危险药物，出发前向卫生署查询是否还须许可证。',
        ),
        keywords: defineText(
            'medications pills tablets painkillers sleeping insulin',
            '藥丸 止痛藥 安眠藥 處方藥',
            '药片 止痛药 安眠药 处方药',
        ),
    },
    {
        id: 'controlled-chemicals',
        category,
        direction: 'both',
        status: 'controlled',
        name: defineText('Controlled chemicals', '受管制化學品', '受管制化学品'),
        description: defineText(
            'Drug precursors, such as acetic anhydride and ephedrine, need authorisation from Customs.',
            '醋酸酐及麻黃鹼等毒品前體化學品須獲海關授權。',
            '醋酸酐及麻黄碱等易制毒化学品须获海关授权。',
        ),
        advice: OBTAIN_LICENCE,
        keywords: null,
    },
];
