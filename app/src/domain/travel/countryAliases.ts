/** What travellers call a destination besides its listed names. */
const COUNTRY_ALIASES: Partial<Record<string, string[]>> = {
    AE: ['UAE', 'Emirates', '阿拉伯聯合酋長國', '阿拉伯联合酋长国', '杜拜', '迪拜'],
    AU: ['澳洲', '澳大利亞', '澳大利亚'],
    CD: ['DRC', 'Democratic Republic of the Congo'],
    CI: ['Ivory Coast', '象牙海岸'],
    CV: ['Cabo Verde', 'Cape Verde'],
    CZ: ['Czech Republic'],
    GB: ['UK', 'Britain', 'Great Britain', 'England', 'Scotland', 'Wales', '英格蘭', '英格兰'],
    ID: ['Bali', '印尼', '印度尼西亞', '印度尼西亚', '峇里', '巴厘'],
    IT: ['意大利', '義大利'],
    KP: ['DPRK', '北韓', '北韩'],
    KR: ['Korea', 'ROK', '南韓', '南韩'],
    MM: ['Burma'],
    MY: ['大馬', '大马'],
    NL: ['Holland'],
    NZ: ['NZ', '紐西蘭', '新西蘭'],
    SA: ['Saudi', '沙特', '沙地'],
    SG: ['星洲', '星加坡'],
    TL: ['East Timor'],
    TR: ['Turkey'],
    US: ['US', 'USA', 'America', 'United States of America'],
    VN: ['Viet Nam'],
};

export function getCountryAliases(countryCode: string): string[] {
    return COUNTRY_ALIASES[countryCode] ?? [];
}
