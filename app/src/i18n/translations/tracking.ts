import { defineTranslations } from '../defineTranslations';

export const tracking = defineTranslations({
    'reminder.return.title': ['Are you back safely?', '你已安全回來嗎？', '你已安全返回了吗？'],
    'reminder.return.body': [
        'Your return time has passed. Stop tracking, or choose a later time. If you need help, call 999.',
        '已過預計返回時間。請停止追蹤或更改時間。如需協助，請致電 999。',
        '已过预计返回时间。请停止追踪或更改时间。如需帮助，请拨打 999。',
    ],
    'reminder.expiring.title': [
        'Hiker tracking ends in 1 hour',
        '遠足追蹤將於 1 小時後結束',
        '徒步追踪将于 1 小时后结束',
    ],
    'reminder.expiring.body': [
        'Still out? Tap to track for another 24 hours.',
        '仍在戶外？點按以再追蹤 24 小時。',
        '仍在户外？点按以再追踪 24 小时。',
    ],
    'reminder.expired.title': ['Hiker tracking has ended', '遠足追蹤已結束', '徒步追踪已结束'],
    'reminder.expired.body': [
        'Your position is no longer being sent. Tap to start again.',
        '已停止傳送你的位置。點按以重新開始。',
        '已停止发送你的位置。点按以重新开始。',
    ],
});
