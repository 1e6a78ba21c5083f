import { defineText } from '../defineText';

export const LOCATION_NAMES = {
    apChau: defineText('Ap Chau', '鴨洲', '鸭洲'),
    cookedFoodCentre: defineText(
        'Sha Tau Kok Market Cooked Food Centre',
        '沙頭角街市熟食中心',
        '沙头角街市熟食中心',
    ),
    fanling: defineText('Fanling', '粉嶺', '粉岭'),
    hoSheungHeung: defineText('Ho Sheung Heung', '河上鄉', '河上乡'),
    hokTau: defineText('Hok Tau', '鶴藪', '鹤薮'),
    katO: defineText('Kat O', '吉澳', '吉澳'),
    laiChiWo: defineText('Lai Chi Wo', '荔枝窩', '荔枝窝'),
    linMaHang: defineText('Lin Ma Hang', '蓮麻坑', '莲麻坑'),
    longValley: defineText('Long Valley', '塱原', '塱原'),
    lungYeukTau: defineText('Lung Yeuk Tau', '龍躍頭', '龙跃头'),
    market: defineText('Sha Tau Kok Market', '沙頭角街市', '沙头角街市'),
    namChung: defineText('Nam Chung', '南涌', '南涌'),
    postOffice: defineText('Sha Tau Kok Post Office', '沙頭角郵政局', '沙头角邮政局'),
    publicPier: defineText('Sha Tau Kok Public Pier', '沙頭角公眾碼頭', '沙头角公众码头'),
    shaTauKok: defineText('Sha Tau Kok', '沙頭角', '沙头角'),
    shaTauKokRoad: defineText('Sha Tau Kok Road', '沙頭角公路', '沙头角公路'),
    shanTsui: defineText('Shan Tsui', '山咀', '山咀'),
    sheungShui: defineText('Sheung Shui', '上水', '上水'),
    sheungWoHang: defineText('Sheung Wo Hang', '上禾坑', '上禾坑'),
    taKwuLing: defineText('Ta Kwu Ling', '打鼓嶺', '打鼓岭'),
};
