import type { StoredCustomsArticle } from '@waypost/common';

import { defineText } from '../defineText';
import { DO_NOT_CARRY } from './advice';

const category = defineText('Weapons and explosives', '武器及爆炸品', '武器及爆炸品');

export const WEAPONS: StoredCustomsArticle[] = [
    {
        id: 'prohibited-weapons',
        category,
        direction: 'both',
        status: 'prohibited',
        name: defineText('Prohibited weapons', '違禁武器', '违禁武器'),
        description: defineText(
            'Includes extendable batons, flick knives and knuckledusters.',
            '包括伸縮警棍、彈簧刀及指節套。',
            '包括伸缩警棍、弹簧刀及指节套。',
        ),
        advice: DO_NOT_CARRY,
        keywords: defineText(
            'knife switchblades brass knuckles self-defence self-defense',
            '鐵蓮花 甩棍 防身',
            '指虎 甩棍 防身',
        ),
    },
    {
        id: 'arms-and-ammunition',
        category,
        direction: 'both',
        status: 'controlled',
        name: defineText(
            'Arms, stun guns and pepper spray',
            '槍械、電槍及胡椒噴霧',
            '枪械、电击器及胡椒喷雾',
        ),
        description: defineText(
            'Arms and ammunition include stun devices and tear gas, also in transit and in checked baggage. Without a licence you risk a HK$100,000 fine and 14 years in prison.',
            '槍械彈藥包括電擊器及催淚氣體，過境及寄艙行李亦受管制。無牌管有最高可被罰款 10 萬港元及監禁 14 年。',
            '枪械弹药包括电击器及催泪气体，过境及托运行李也受管制。无牌持有最高可被罚款 10 万港元及监禁 14 年。',
        ),
        advice: defineText(
            'Without a Hong Kong licence, don’t pack them, even for a connecting flight.',
            '如沒有香港牌照，即使只是轉機亦切勿攜帶。',
            '如没有香港牌照，即使只是转机也切勿携带。',
        ),
        keywords: defineText(
            'firearms pistols bullets tasers mace self-defence self-defense',
            '子彈 防狼噴霧 防身',
            '子弹 防狼喷雾 防身',
        ),
    },
    {
        id: 'explosives',
        category,
        direction: 'both',
        status: 'controlled',
        name: defineText('Fireworks and explosives', '煙花爆竹及爆炸品', '烟花爆竹及爆炸品'),
        description: defineText(
            'Importing or exporting them needs a licence or permit.',
            '進出口須有牌照或許可證。',
            '进出口须有牌照或许可证。',
        ),
        advice: DO_NOT_CARRY,
        keywords: defineText('firecrackers sparklers', '炮仗 煙火', '鞭炮 烟火'),
    },
];
