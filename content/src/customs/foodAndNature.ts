import type { StoredCustomsArticle } from '@waypost/common';

import { defineText } from '../defineText';
import { OBTAIN_LICENCE } from './advice';

const category = defineText('Food, animals and plants', '食物及動植物', '食物及动植物');

export const FOOD_AND_NATURE: StoredCustomsArticle[] = [
    {
        id: 'powdered-formula',
        category,
        direction: 'export',
        status: 'controlled',
        name: defineText('Baby milk powder', '嬰幼兒配方奶粉', '婴幼儿配方奶粉'),
        description: defineText(
            'Formula for children under 36 months needs an export licence. At 16 or over you may take out up to 1.8 kg if you have not left Hong Kong in the last 24 hours.',
            '供 36 個月以下兒童食用的配方粉須領出口許可證。年滿 16 歲且過去 24 小時內沒有離港者，可攜帶不超過 1.8 公斤。',
            '供 36 个月以下儿童食用的配方粉须领出口许可证。年满 16 岁且过去 24 小时内没有离港者，可携带不超过 1.8 公斤。',
        ),
        advice: defineText(
            'Check the net weight of all your tins, and stay within 1.8 kg.',
            '請核對所有奶粉的總淨重，不要超過 1.8 公斤。',
            '请核对所有奶粉的总净重，不要超过 1.8 公斤。',
        ),
        keywords: defineText('infant powdered formula', '限奶令', '限奶令'),
    },
    {
        id: 'meat-and-eggs',
        category,
        direction: 'import',
        status: 'controlled',
        name: defineText(
            'Meat, poultry, game and eggs',
            '肉類、家禽、野味及蛋類',
            '肉类、家禽、野味及蛋类',
        ),
        description: defineText(
            'Raw or undercooked meat, poultry, game and eggs need an official health certificate, written permission or both, even when vacuum-packed. The maximum penalty is a HK$50,000 fine and 6 months in prison.',
            '生或未經煮熟的肉類、家禽、野味及蛋類，即使真空包裝，亦須有官方衞生證明書及／或書面准許。違例最高可被罰款 5 萬港元及監禁 6 個月。',
            '生的或未煮熟的肉类、家禽、野味及蛋类，即使真空包装，也须有官方卫生证明书和／或书面许可。违者最高可被罚款 5 万港元及监禁 6 个月。',
        ),
        advice: defineText(
            'Without the documents, leave them behind.',
            '如沒有所需文件，請勿攜帶。',
            '如没有所需文件，请勿携带。',
        ),
        keywords: defineText(
            'pork beef wagyu lamb chicken duck steaks raw frozen food',
            '生肉 豬肉 牛肉 和牛 雞 鴨 雞蛋 凍肉',
            '生肉 猪肉 牛肉 和牛 鸡 鸭 鸡蛋 冻肉',
        ),
    },
    {
        id: 'live-animals',
        category,
        direction: 'import',
        status: 'controlled',
        name: defineText('Live animals', '活生動物', '活体动物'),
        description: defineText(
            'Mammals, birds and reptiles need a permit, pets included.',
            '哺乳類、雀鳥及爬蟲類動物須有許可證，寵物亦不例外。',
            '哺乳类、鸟类及爬行类动物须有许可证，宠物也不例外。',
        ),
        advice: OBTAIN_LICENCE,
        keywords: defineText(
            'dogs puppy cats kittens rabbits hamsters parrots turtles',
            '狗 貓 兔 倉鼠 龜',
            '狗 猫 兔 仓鼠 龟',
        ),
    },
    {
        id: 'plants',
        category,
        direction: 'import',
        status: 'controlled',
        name: defineText('Plants', '植物', '植物'),
        description: defineText(
            'Bringing in plants can need a licence or a certificate.',
            '輸入植物可能須有許可證或證明書。',
            '输入植物可能须有许可证或证明书。',
        ),
        advice: defineText(
            'Ask the Agriculture, Fisheries and Conservation Department before you travel.',
            '出發前請向漁農自然護理署查詢。',
            '出发前请向渔农自然护理署查询。',
        ),
        keywords: defineText(
            'flowers seedlings seeds potted bonsai',
            '盆栽 花 種子 樹苗',
            '盆栽 花 种子 树苗',
        ),
    },
    {
        id: 'endangered-species',
        category,
        direction: 'both',
        status: 'controlled',
        name: defineText('Endangered species', '瀕危物種', '濒危物种'),
        description: defineText(
            'Covers live and dead animals and plants, their parts, and anything made from them.',
            '包括活體或已死的動植物、其部分及製成品。',
            '包括活体或已死的动植物、其部分及制成品。',
        ),
        advice: defineText(
            'Get a CITES permit and a licence from the Agriculture, Fisheries and Conservation Department first.',
            '須先取得《瀕危野生動植物種國際貿易公約》（CITES）准許證及漁農自然護理署的許可證。',
            '须先取得《濒危野生动植物种国际贸易公约》（CITES）准许证及渔农自然护理署的许可证。',
        ),
        keywords: defineText(
            'ivory coral orchids crocodile leather seahorses caviar wildlife souvenirs',
            '象牙 珊瑚 蘭花 鱷魚皮 海馬',
            '象牙 珊瑚 兰花 鳄鱼皮 海马',
        ),
    },
    {
        id: 'pesticides',
        category,
        direction: 'both',
        status: 'controlled',
        name: defineText('Pesticides', '除害劑', '除害剂'),
        description: defineText(
            'Pesticides are controlled and can need a licence.',
            '除害劑受管制，可能須領牌照。',
            '除害剂受管制，可能须领牌照。',
        ),
        advice: OBTAIN_LICENCE,
        keywords: defineText('insecticides weedkiller herbicides', '殺蟲劑 農藥', '杀虫剂 农药'),
    },
];
