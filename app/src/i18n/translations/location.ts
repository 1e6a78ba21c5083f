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
});
