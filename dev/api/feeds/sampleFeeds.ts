import { FEED_NAMES, TRAVEL_LEVEL_TEXTS } from '@waypost/common';

import { formatFeedDate, type FeedReplay } from './feedReplay';
import { createSampleWeather } from './sampleWeather';

/** Level, country code, days since the update, and the name in each language. */
const TRAVEL_ALERTS = [
    ['black', 'SY', 12, 'Syria', '敘利亞', '叙利亚'],
    ['red', 'PK', 3, 'Pakistan', '巴基斯坦', '巴基斯坦'],
    ['red', 'MM', 20, 'Myanmar (south-eastern regions)', '緬甸(東南部地區)', '缅甸(东南部地区)'],
    ['amber', 'TH', 1, 'Thailand', '泰國', '泰国'],
    ['amber', 'NP', 6, 'Nepal', '尼泊爾', '尼泊尔'],
    ['amber', 'PH', 9, 'Philippines', '菲律賓', '菲律宾'],
    ['amber', 'EG', 15, 'Egypt', '埃及', '埃及'],
    ['amber', 'MM', 20, 'Myanmar', '緬甸', '缅甸'],
] as const;

const TRAFFIC_NEWS = `<?xml version="1.0" encoding="utf-8"?>
<body>
    <message>
        <msgID>sample1</msgID>
        <EngText>Due to road works, the slow lane of Tung Chung Road (Cheung Sha bound) near Pak Kung Au is closed.
            Buses to South Lantau may be delayed.</EngText>
        <ChinText>因道路工程，東涌道(往長沙方向)近伯公坳的慢線現已封閉。
            前往南大嶼山的巴士或會延誤。</ChinText>
    </message>
    <message>
        <msgID>sample2</msgID>
        <EngText>Due to a fallen tree, part of the lanes of Tai Mong Tsai Road (Pak Tam Chung bound) is closed.
            Allow more time for your journey.</EngText>
        <ChinText>因塌樹，大網仔路(往北潭涌方向)的部份行車線現已封閉。
            請預留較多交通時間。</ChinText>
    </message>
</body>`;

const BORDER_WAITS = {
    HGP: { arrQueue: 0, depQueue: 1 },
    LWS: { arrQueue: 1, depQueue: 2 },
    LSC: { arrQueue: 0, depQueue: 1 },
    SBC: { arrQueue: 1, depQueue: 0 },
    HYW: { arrQueue: 0, depQueue: 0 },
    MKT: { arrQueue: 0, depQueue: 0 },
    HZM: { arrQueue: 0, depQueue: 0 },
    STK: { arrQueue: 99, depQueue: 99 },
};

function formatAdvice(lines: string): string {
    return lines.replace(/.+/g, '&lt;li&gt;$&&lt;/li&gt;');
}

function createTravelIndex(): unknown {
    const otas = TRAVEL_ALERTS.map(([level, countryCode, ageDays, titleEn, titleTc, titleSc]) => {
        const { title, body } = TRAVEL_LEVEL_TEXTS[level];
        const country = {
            dataCaptureId: `sample-${countryCode}-${level}`,
            updateDate: `${formatFeedDate(-ageDays)}000000`,
            showInIndex: 1,
            countryCode,
            titleEn,
            titleTc,
            titleSc,
        };
        return {
            level,
            titleEn: title.en,
            titleTc: title['zh-Hant'],
            titleSc: title['zh-Hans'],
            adviceEn: formatAdvice(body.en),
            adviceTc: formatAdvice(body['zh-Hant']),
            adviceSc: formatAdvice(body['zh-Hans']),
            countries: [country],
        };
    });
    return { otas };
}

/** Invented responses in the official formats, with current times. */
export const SAMPLE_FEEDS: FeedReplay = {
    sampleFeedNames: FEED_NAMES,
    async getResponse(name, { dataType = '', lang }) {
        switch (name) {
            case 'weather':
                return JSON.stringify(createSampleWeather(dataType, lang === 'tc'));
            case 'travel-alerts':
                return JSON.stringify(createTravelIndex());
            case 'traffic':
                return TRAFFIC_NEWS;
            case 'border':
                return JSON.stringify(BORDER_WAITS);
        }
    },
};
