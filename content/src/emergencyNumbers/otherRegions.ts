import type { DestinationRow } from './destinationRow';

export const AFRICA: DestinationRow[] = [
    ['BW', 'Botswana', '博茨瓦納', '博茨瓦纳', { police: '999', ambulance: '997', fire: '998' }],
    ['CD', 'DR Congo', '剛果民主共和國', '刚果民主共和国', { general: '118' }],
    ['EG', 'Egypt', '埃及', '埃及', { police: '122', ambulance: '123', fire: '180' }],
    ['KE', 'Kenya', '肯尼亞', '肯尼亚', { general: '999' }],
    ['MA', 'Morocco', '摩洛哥', '摩洛哥', { police: '190', ambulance: '150', fire: '150' }],
    ['MU', 'Mauritius', '毛里裘斯', '毛里求斯', { police: '999', ambulance: '114', fire: '115' }],
    ['SC', 'Seychelles', '塞舌爾', '塞舌尔', { general: '999' }],
    ['TN', 'Tunisia', '突尼斯', '突尼斯', { police: '197', ambulance: '190', fire: '198' }],
    ['TZ', 'Tanzania', '坦桑尼亞', '坦桑尼亚', { general: '112' }],
    ['ZA', 'South Africa', '南非', '南非', { general: '112' }],
];

export const AMERICAS: DestinationRow[] = [
    ['AR', 'Argentina', '阿根廷', '阿根廷', { general: '911' }],
    ['BO', 'Bolivia', '玻利維亞', '玻利维亚', { police: '110', ambulance: '118', fire: '119' }],
    ['BR', 'Brazil', '巴西', '巴西', { police: '190', ambulance: '192', fire: '193' }],
    ['CA', 'Canada', '加拿大', '加拿大', { general: '911' }],
    ['CL', 'Chile', '智利', '智利', { police: '133', ambulance: '131', fire: '132' }],
    ['CO', 'Colombia', '哥倫比亞', '哥伦比亚', { general: '123' }],
    ['CR', 'Costa Rica', '哥斯達黎加', '哥斯达黎加', { general: '911' }],
    ['CU', 'Cuba', '古巴', '古巴', { police: '106', ambulance: '104', fire: '105' }],
    ['EC', 'Ecuador', '厄瓜多爾', '厄瓜多尔', { general: '911' }],
    ['MX', 'Mexico', '墨西哥', '墨西哥', { general: '911' }],
    ['PE', 'Peru', '秘魯', '秘鲁', { police: '105', fire: '116' }],
    ['US', 'United States', '美國', '美国', { general: '911' }],
];

export const OCEANIA: DestinationRow[] = [
    ['AU', 'Australia', '澳洲', '澳大利亚', { general: '000' }],
    ['FJ', 'Fiji', '斐濟', '斐济', { police: '917', ambulance: '911', fire: '911' }],
    ['GU', 'Guam', '關島', '关岛', { general: '911' }],
    ['MP', 'Northern Mariana Islands', '北馬里亞納群島', '北马里亚纳群岛', { general: '911' }],
    ['NZ', 'New Zealand', '紐西蘭', '新西兰', { general: '111' }],
    [
        'PF',
        'French Polynesia',
        '法屬波利尼西亞',
        '法属波利尼西亚',
        { police: '17', ambulance: '15', fire: '18' },
    ],
    ['PW', 'Palau', '帛琉', '帕劳', { general: '911' }],
];
