import { defineTranslations } from '../defineTranslations';

export const home = defineTranslations({
    trails: ['Hiking trails', '遠足路線', '徒步路线'],
    trailsSummary: ['By region and difficulty', '按地區及難度搜尋', '按地区及难度搜索'],
    cycling: ['Cycling', '單車', '骑行'],
    cyclingSummary: ['Routes and parking', '路線及泊位', '路线及停车位'],
    journalSummary: ['Your hikes and rides', '你的遠足及單車記錄', '你的徒步及骑行记录'],
    getHelp: ['Get help', '尋求協助', '寻求帮助'],
    stayInformed: ['Stay informed', '掌握資訊', '掌握资讯'],
    weatherSummary: [
        'Warnings and the nine-day forecast',
        '天氣警告及九天預報',
        '天气警告及九天预报',
    ],
});
