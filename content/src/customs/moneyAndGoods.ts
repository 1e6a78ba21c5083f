import type { StoredCustomsArticle } from '@waypost/common';

import { defineText } from '../defineText';
import { DO_NOT_CARRY, OBTAIN_LICENCE } from './advice';

const category = defineText('Money and goods', '現金及貨品', '现金及货品');

export const MONEY_AND_GOODS: StoredCustomsArticle[] = [
    {
        id: 'cash',
        category,
        direction: 'both',
        status: 'controlled',
        name: defineText('Cash over HK$120,000', '超過 12 萬港元的現金', '超过 12 万港元的现金'),
        description: defineText(
            'The total counts cash and bearer instruments.',
            '總額包括現金及不記名可轉讓票據。',
            '总额包括现金及不记名可转让票据。',
        ),
        advice: defineText(
            'When you arrive at a specified control point, declare it in the Red Channel. Otherwise, disclose it when a Customs officer asks.',
            '經指明管制站抵港時，須使用紅通道申報；其他情況下，須應海關人員要求披露。',
            '经指定管制站抵港时，须使用红通道申报；其他情况下，须应海关人员要求披露。',
        ),
        keywords: defineText(
            'money currency banknotes dollars renminbi cheques checks',
            '錢 貨幣 外幣 人民幣 支票',
            '钱 货币 外币 人民币 支票',
        ),
    },
    {
        id: 'counterfeit-goods',
        category,
        direction: 'both',
        status: 'prohibited',
        name: defineText('Counterfeit and pirated goods', '冒牌及侵權物品', '假冒及侵权物品'),
        description: defineText(
            'Goods with a false trade mark, and copies that infringe copyright.',
            '附有偽造商標的貨品，以及侵犯版權的複製品。',
            '附有伪造商标的货品，以及侵犯版权的复制品。',
        ),
        advice: DO_NOT_CARRY,
        keywords: defineText(
            'fakes replicas knockoffs handbags watches',
            '假貨 盜版 A貨',
            '假货 盗版 山寨',
        ),
    },
    {
        id: 'rough-diamonds',
        category,
        direction: 'both',
        status: 'controlled',
        name: defineText('Rough diamonds', '未經加工鑽石', '未经加工钻石'),
        description: defineText(
            'Uncut diamonds need a licence or certificate to enter or leave Hong Kong.',
            '未經加工鑽石進出香港須有許可證或證書。',
            '未经加工钻石进出香港须有许可证或证书。',
        ),
        advice: OBTAIN_LICENCE,
        keywords: defineText('gems gemstones', '原石 寶石', '原石 宝石'),
    },
    {
        id: 'telecommunication-equipment',
        category,
        direction: 'both',
        status: 'controlled',
        name: defineText('Radio equipment and decoders', '電訊設備及解碼器', '电信设备及解码器'),
        description: defineText(
            'Some telecommunication equipment and decoders need a licence or permit.',
            '部分電訊設備及解碼器須領牌照或許可證。',
            '部分电信设备及解码器须领牌照或许可证。',
        ),
        advice: OBTAIN_LICENCE,
        keywords: defineText(
            'walkie-talkies walkie talkies transmitters tv boxes',
            '對講機 無線電 機頂盒',
            '对讲机 无线电 机顶盒',
        ),
    },
    {
        id: 'strategic-commodities',
        category,
        direction: 'both',
        status: 'controlled',
        name: defineText('Strategic commodities', '戰略物品', '战略物品'),
        description: defineText(
            'Goods on Hong Kong’s strategic commodities list need an import or export licence.',
            '戰略物品清單上的貨品須領進出口許可證。',
            '战略物品清单上的货品须领进出口许可证。',
        ),
        advice: OBTAIN_LICENCE,
        keywords: defineText('military dual-use', '軍用 兩用物品', '军用 两用物项'),
    },
];
