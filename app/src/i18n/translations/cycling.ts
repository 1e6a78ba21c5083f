import { defineTranslations } from '../defineTranslations';

export const cycling = defineTranslations({
    title: ['Cycling', '單車', '骑行'],
    routes: ['Routes', '路線', '路线'],
    parking: ['Parking', '泊位', '停车位'],
    'kind.cycle': ['Cycle path', '單車徑', '自行车道'],
    'kind.mtb': ['MTB', '越野單車徑', '山地车道'],
    routeCount_one: ['{{count}} route', '{{count}} 條路線', '{{count}} 条路线'],
    routeCount_other: ['{{count}} routes', '{{count}} 條路線', '{{count}} 条路线'],
    noRoutesTitle: ['No routes of this type', '沒有這類路線', '没有这类路线'],
    noRoutesMessage: [
        'Routes appear here once they are published.',
        '路線發布後會在這裏顯示。',
        '路线发布后会在这里显示。',
    ],
    noParkingTitle: ['No parking sites yet', '暫時未有泊車處', '暂时没有停车点'],
    noParkingMessage: [
        'Sites appear here once they are published.',
        '泊車處發布後會在這裏顯示。',
        '停车点发布后会在这里显示。',
    ],
    spaceCount_one: ['{{count}} space', '{{count}} 個泊位', '{{count}} 个车位'],
    spaceCount_other: ['{{count}} spaces', '{{count}} 個泊位', '{{count}} 个车位'],
    parkingCluster: [
        '{{siteCount}} parking sites with {{spaceCount}} spaces',
        '{{siteCount}} 個泊車處，共 {{spaceCount}} 個泊位',
        '{{siteCount}} 个停车点，共 {{spaceCount}} 个车位',
    ],
    capacityNote: [
        'Numbers show capacity, not vacancy.',
        '數字為泊位總數，並非空置數目。',
        '数字为车位总数，并非空余数量。',
    ],
    allDistricts: ['All districts', '所有地區', '所有地区'],
    offsetFromYou: [
        '{{distance}} {{direction}} of you',
        '在你{{direction}}面 {{distance}}',
        '在你{{direction}}面 {{distance}}',
    ],
    offsetFromDistrict: [
        '{{distance}} {{direction}} of {{district}} district centre',
        '{{district}}中心{{direction}}面 {{distance}}',
        '{{district}}中心{{direction}}面 {{distance}}',
    ],
    directionsTo: ['Directions to {{site}}', '前往{{site}}', '前往{{site}}'],
    locationReason: [
        'Allow location to see the parking nearest to you.',
        '允許使用位置，即可查看離你最近的泊車處。',
        '允许使用位置，即可查看离你最近的停车点。',
    ],
    parkingNearRoute: ['Bike parking', '單車泊位', '自行车停车位'],
    fromStart: ['{{distance}} from the start', '距起點 {{distance}}', '距起点 {{distance}}'],
    fromFinish: ['{{distance}} from the finish', '距終點 {{distance}}', '距终点 {{distance}}'],
    designatedTrailsTitle: ['Check the signs on site', '請留意現場標誌', '请留意现场标志'],
    designatedTrailsMessage: [
        'In country parks, ride only on designated mountain bike trails.',
        '在郊野公園內，只可在指定越野單車徑踏單車。',
        '在郊野公园内，只可在指定山地车道骑行。',
    ],
});
