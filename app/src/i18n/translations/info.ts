import { defineTranslations } from '../defineTranslations';

export const info = defineTranslations({
    sources: ['Sources', '資料來源', '资料来源'],
    articleRemoved: ['This page is no longer available', '此頁面已不存在', '此页面已不存在'],
    goBack: ['Go back', '返回上一頁', '返回上一页'],

    'district.choose': ['Choose a district', '選擇地區', '选择地区'],
    'district.change': ['{{name}}, change district', '{{name}}，更改地區', '{{name}}，更改地区'],
    'district.automatic': ['Where I am', '我的位置', '我的位置'],
    'district.automaticHint': ['Needs location access', '需要位置權限', '需要位置权限'],

    'helplines.title': ['Helplines', '求助熱線', '求助热线'],
    'helplines.summary': ['Tap a number to call', '點按號碼即可致電', '点按号码即可拨打'],
    'helplines.group.emergency': ['Life in danger', '危及生命', '危及生命'],
    'helplines.group.abroad': ['In trouble outside Hong Kong', '在香港境外遇事', '在香港境外遇事'],
    'helplines.group.emotional': ['Someone to talk to', '情緒支援', '情绪支援'],
    'helplines.group.crime': ['Scams and crime', '騙案及罪案', '骗案及罪案'],
    'helplines.group.government': ['Government services', '政府服務', '政府服务'],
    'helplines.call': [
        'Call {{name}}, {{phone}}',
        '致電{{name}}，{{phone}}',
        '拨打{{name}}，{{phone}}',
    ],
    'helplines.sms': [
        'Text {{name}}, {{phone}}',
        '發短訊至{{name}}，{{phone}}',
        '发短信至{{name}}，{{phone}}',
    ],
    'helplines.smsFailed': [
        'Couldn’t open your messages. Text {{phone}} from your registered phone.',
        '未能開啟短訊。請用已登記的手機發短訊至 {{phone}}。',
        '无法打开短信。请用已登记的手机发短信至 {{phone}}。',
    ],

    'guides.title': ['Safety guides', '安全指南', '安全指南'],
    'guides.summary': ['At home, outdoors and abroad', '家居、戶外及外遊', '家居、户外及外游'],
    'guides.search': ['Search guides', '搜尋指南', '搜索指南'],
    'guides.group.daily': ['Daily life', '日常生活', '日常生活'],
    'guides.group.weather': ['Severe weather', '惡劣天氣', '恶劣天气'],
    'guides.group.outdoor': ['Outdoors', '戶外活動', '户外活动'],
    'guides.group.travel': ['Travelling', '外遊', '外游'],
    'guides.noMatch': ['No guide matches', '找不到相關指南', '找不到相关指南'],
    'guides.noMatchHint': [
        'Try one word, such as “fire” or “passport”.',
        '試用一個詞語搜尋，例如「火警」或「護照」。',
        '试用一个词语搜索，例如“火警”或“护照”。',
    ],
    'guides.showAll': ['Show all guides', '顯示所有指南', '显示所有指南'],
    'guides.whoToCall': ['Who to call', '求助電話', '求助电话'],

    'nearby.title': ['Nearby help', '附近求助', '附近求助'],
    'nearby.summary': ['A&E, police and clinics', '急症室、警署及診所', '急诊室、警署及诊所'],
    'nearby.type.ae': ['A&E', '急症室', '急诊室'],
    'nearby.type.police': ['Police', '警署', '警署'],
    'nearby.type.gopc': ['Clinics', '門診診所', '门诊诊所'],
    'nearby.type.firstAid': ['First aid stations', '急救站', '急救站'],
    'nearby.type.helpStation': ['Help stations', '求助站', '求助站'],
    'nearby.about.ae': [
        'Emergency departments, by direct distance',
        '醫院急症室。所示為直線距離。',
        '医院急诊室。所示为直线距离。',
    ],
    'nearby.about.police': [
        'Police report rooms, by direct distance',
        '警署報案室。所示為直線距離。',
        '警署报案室。所示为直线距离。',
    ],
    'nearby.about.gopc': [
        'General out-patient clinics, now named Family Medicine Clinics. They do not treat emergencies, so call before you go.',
        '普通科門診診所，現稱家庭醫學診所。不設急症服務，前往前請先致電。',
        '普通科门诊诊所，现称家庭医学诊所。不设急诊服务，前往前请先致电。',
    ],
    'nearby.about.firstAid': [
        'Country park first aid stations. They may not be staffed when you arrive.',
        '郊野公園急救站。到達時未必有人當值。',
        '郊野公园急救站。到达时未必有人值班。',
    ],
    'nearby.about.helpStation': [
        'Country park management centres. They may not be staffed when you arrive.',
        '郊野公園管理站。到達時未必有人當值。',
        '郊野公园管理站。到达时未必有人值班。',
    ],
    'nearby.fromPosition': ['From your position', '由你的位置起計', '由你的位置算起'],
    'nearby.fromOldPosition': [
        'From where you were {{age}}',
        '由你 {{age}}的位置起計',
        '由你 {{age}}的位置算起',
    ],
    'nearby.fromDistrict': [
        'From the centre of {{name}}',
        '由{{name}}中心起計',
        '由{{name}}中心算起',
    ],
    'nearby.directionsTo': ['Directions to {{name}}', '前往{{name}}的路線', '前往{{name}}的路线'],
    'nearby.searching': ['Finding your position…', '正在確定你的位置…', '正在确定你的位置…'],
    'nearby.searchingHint': [
        'You can pick a district instead.',
        '你也可以直接選擇地區。',
        '你也可以直接选择地区。',
    ],
    'nearby.farAway': ['You seem to be outside Hong Kong', '你似乎不在香港', '你似乎不在香港'],
    'nearby.farAwayHint': [
        'These places are all in Hong Kong. The SOS tab has local emergency numbers.',
        '這裏只列出香港的設施。當地緊急電話可在「SOS」分頁查看。',
        '这里只列出香港的设施。当地紧急电话可在“SOS”标签页查看。',
    ],
    'nearby.locationReason': [
        'With your location, the nearest places come first.',
        '取得你的位置後，最近的設施會排在最前。',
        '获取你的位置后，最近的设施会排在最前。',
    ],
    'nearby.noFirstAid': [
        'We have no list of first aid stations',
        '暫未有急救站名單',
        '暂无急救站名单',
    ],
    'nearby.noFacilities': ['None are listed yet', '暫未有這類設施的資料', '暂无这类设施的信息'],
    'nearby.noFacilitiesHint': [
        'There may still be one near you. If someone needs help now, call 999.',
        '附近仍可能有這類設施。如有人急需協助，請致電 999。',
        '附近仍可能有这类设施。如有人急需协助，请拨打 999。',
    ],
});
