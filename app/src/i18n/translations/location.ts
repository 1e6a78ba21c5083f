import { defineTranslations } from '../defineTranslations';

export const location = defineTranslations({
    'service.title': [
        'Waypost is using your location',
        '同路正在使用你的位置',
        '同路正在使用你的位置',
    ],
    'service.body': [
        'Hiker tracking or a recording is on.',
        '遠足追蹤或活動記錄正在進行。',
        '徒步追踪或活动记录正在进行。',
    ],
    'prompt.request': ['Your location is needed', '需要你的位置', '需要你的位置'],
    'prompt.denied': ['Location is not allowed', '未允許使用位置', '未允许使用位置'],
    'prompt.off': ['Location services are off', '定位服務已關閉', '定位服务已关闭'],
    'prompt.approximate': ['Precise location is off', '精確位置已關閉', '精确位置已关闭'],
    allow: ['Use my location', '使用我的位置', '使用我的位置'],
});
