import type { FacilityType, StoredFacility } from '@waypost/common';

import { createSampleId, parseSampleText } from './sampleText';

type FacilityRow = [name: string, address: string, phone: string | null, lat: number, lng: number];

// prettier-ignore
const ROWS_BY_TYPE: [FacilityType, FacilityRow[]][] = [
    ['ae', [
        ['Queen Mary Hospital|瑪麗醫院', '102 Pok Fu Lam Road|薄扶林道102號', '22553838', 22.2704, 114.1312],
        ['Ruttonjee Hospital|律敦治醫院', "266 Queen's Road East, Wan Chai|灣仔皇后大道東266號", '22912000', 22.2759, 114.1753],
        ['Pamela Youde Nethersole Eastern Hospital|東區尤德夫人那打素醫院', '3 Lok Man Road, Chai Wan|柴灣樂民道3號', '25956111', 22.2692, 114.2364],
        ['Queen Elizabeth Hospital|伊利沙伯醫院', '30 Gascoigne Road, Kowloon|九龍加士居道30號', '35068888', 22.3089, 114.1752],
        ['United Christian Hospital|基督教聯合醫院', '130 Hip Wo Street, Kwun Tong|觀塘協和街130號', '23799611', 22.3223, 114.2279],
        ['Tseung Kwan O Hospital|將軍澳醫院', '2 Po Ning Lane, Hang Hau|坑口寶寧里2號', '22080111', 22.318, 114.2702],
        ['Yan Chai Hospital|仁濟醫院', '7-11 Yan Chai Street, Tsuen Wan|荃灣仁濟街7-11號', '24178383', 22.3696, 114.1196],
        ['Prince of Wales Hospital|威爾斯親王醫院', '30-32 Ngan Shing Street, Sha Tin|沙田銀城街30-32號', '35052211', 22.3799, 114.2013],
        ['North District Hospital|北區醫院', '9 Po Kin Road, Sheung Shui|上水保健路9號', '26838888', 22.4968, 114.1246],
        ['Tuen Mun Hospital|屯門醫院', '23 Tsing Chung Koon Road, Tuen Mun|屯門青松觀路23號', '24685111', 22.4071, 113.9762],
        ['North Lantau Hospital|北大嶼山醫院', '8 Chung Yan Road, Tung Chung|東涌松仁路8號', '34677000', 22.2826, 113.9391],
    ]],
    ['police', [
        ['Central Police Station|中區警署', '2 Chung Kong Road, Sheung Wan|上環中港道2號', '36611600', 22.2888, 114.1494],
        ['Chai Wan Police Station|柴灣警署', '6 Lok Man Road, Chai Wan|柴灣樂民道6號', '36611606', 22.2684, 114.2356],
        ['Stanley Police Station|赤柱警署', '77 Stanley Village Road, Stanley|赤柱村道77號', '36611616', 22.2188, 114.2134],
        ['Tsim Sha Tsui Police Station|尖沙咀警署', '213 Nathan Road, Kowloon|九龍彌敦道213號', '36611650', 22.3026, 114.1713],
        ['Sai Kung Police Station|西貢警署', '1 Po Tung Road, Sai Kung|西貢普通道1號', '36611630', 22.3834, 114.2723],
        ['Sha Tin Police Station|沙田警署', '1 Wo Che Street, Sha Tin|沙田禾輋街1號', '36611702', 22.3868, 114.1925],
        ['Tai Po Police Station|大埔警署', '4 On Po Lane, Tai Po|大埔安埔里4號', '36611674', 22.4522, 114.1731],
        ['Sheung Shui Police Station|上水警署', '8 Sha Tau Kok Road, Lung Yeuk Tau|沙頭角公路龍躍頭段8號', '36611672', 22.495, 114.1413],
        ['Yuen Long Police Station|元朗警署', '246 Castle Peak Road, Yuen Long|青山公路元朗段246號', '36611680', 22.4441, 114.0231],
        ['Lantau South Police Station|大嶼山南警署', '1 Fu Kong Shan, Mui Wo|梅窩虎崗山1號', null, 22.265, 113.9995],
    ]],
    ['gopc', [
        ['Sai Ying Pun Jockey Club Family Medicine Clinic|西營盤賽馬會家庭醫學診所', "134 Queen's Road West, Sai Ying Pun|西營盤皇后大道西134號", '28598203', 22.2864, 114.145],
        ['Yau Ma Tei Jockey Club Family Medicine Clinic|油麻地賽馬會家庭醫學診所', '1/F, 145 Battery Street, Yau Ma Tei|油麻地炮台街145號1樓', '22722400', 22.3096, 114.1693],
        ['Lek Yuen Family Medicine Clinic|瀝源家庭醫學診所', '9 Lek Yuen Street, Sha Tin|沙田瀝源街9號', '26928730', 22.3838, 114.1918],
        ['Sai Kung Mona Fong Family Medicine Clinic|西貢方逸華家庭醫學診所', '23 Man Nin Street, Sai Kung|西貢萬年街23號', '27922601', 22.3818, 114.2723],
        ['Fanling Family Medicine Clinic|粉嶺家庭醫學診所', '1/F, 2 Pik Fung Road, Fanling|粉嶺璧峰路2號1樓', '26394601', 22.4963, 114.1391],
        ['Mui Wo Family Medicine Clinic|梅窩家庭醫學診所', '2 Ngan Kwong Wan Road, Mui Wo|梅窩銀礦灣路2號', '29842080', 22.2661, 113.998],
        ['Tai O Jockey Club Family Medicine Clinic|大澳賽馬會家庭醫學診所', '103 Shek Tsai Po Street, Tai O|大澳石仔埗街103號', '29857236', 22.2558, 113.858],
    ]],
    ['helpStation', [
        ['Tai Tam Management Centre|大潭管理站', 'Tai Tam Country Park|大潭郊野公園', null, 22.2595, 114.2048],
        ['Kowloon Hills Management Centre|九龍山管理站', 'Lion Rock Country Park|獅子山郊野公園', null, 22.3485, 114.1532],
        ['Kei Ling Ha Management Centre|企嶺下管理站', 'Ma On Shan Country Park|馬鞍山郊野公園', null, 22.4044, 114.2779],
        ['Tai Mei Tuk Management Centre|大美督管理站', 'Plover Cove Country Park|船灣郊野公園', null, 22.4768, 114.236],
        ['Sham Tseng Management Centre|深井管理站', 'Tai Lam Country Park|大欖郊野公園', null, 22.3701, 114.0538],
        ['Nam Shan Management Centre|南山管理站', '2 South Lantau Road|嶼南路2號', null, 22.2566, 113.9846],
    ]],
];

export const SAMPLE_FACILITIES: StoredFacility[] = ROWS_BY_TYPE.flatMap(([type, rows]) =>
    rows.map(([name, address, phone, lat, lng]) => ({
        id: createSampleId(name),
        type,
        name: parseSampleText(name),
        address: parseSampleText(address),
        phone,
        lat,
        lng,
    })),
);
