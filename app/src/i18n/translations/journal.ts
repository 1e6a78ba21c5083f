import { defineTranslations } from '../defineTranslations';

export const journal = defineTranslations({
    title: ['My journal', '我的日誌', '我的日志'],
    emptyTitle: ['No activities yet', '未有活動記錄', '还没有活动记录'],
    emptyMessage: [
        'Your hikes and rides will appear here.',
        '你記錄的遠足及單車活動會在這裏顯示。',
        '你记录的徒步和骑行会显示在这里。',
    ],
    findTrail: ['Find a trail', '尋找路線', '查找路线'],
    loadFailedTitle: ['Couldn’t open your journal', '未能開啟日誌', '未能打开日志'],
    loadFailedMessage: [
        'Your phone’s storage couldn’t be read. Nothing has been changed.',
        '未能讀取手機的儲存空間，你的記錄不受影響。',
        '无法读取手机的存储空间，你的记录不受影响。',
    ],
    'filter.hike': ['Hikes', '遠足', '徒步'],
    'filter.ride': ['Rides', '單車', '骑行'],
    totalDistance: ['Total distance', '總距離', '总距离'],
    activities: ['Activities', '活動', '活动'],
    hourUnit: ['h', '小時', '小时'],
    time: ['Time', '時間', '用时'],

    'name.hike.morning': ['Morning hike', '早上遠足', '上午徒步'],
    'name.hike.afternoon': ['Afternoon hike', '下午遠足', '下午徒步'],
    'name.hike.evening': ['Evening hike', '晚間遠足', '晚间徒步'],
    'name.ride.morning': ['Morning ride', '早上踏單車', '上午骑行'],
    'name.ride.afternoon': ['Afternoon ride', '下午踏單車', '下午骑行'],
    'name.ride.evening': ['Evening ride', '晚間踏單車', '晚间骑行'],
    date: ['{{weekday}} {{date}}', '{{date}}（{{weekday}}）', '{{date}} {{weekday}}'],

    averageSpeed: ['Average', '平均速度', '平均速度'],
    maxSpeed: ['Top speed', '最高速度', '最高速度'],
    movingTime: ['Moving time', '移動時間', '移动时间'],
    ascent: ['Ascent', '總爬升', '总爬升'],
    partialStepsNote: [
        'Steps taken while the app was closed or the screen was locked may be missing.',
        '應用程式關閉或鎖屏期間的步數可能未有計算。',
        '应用关闭或锁屏期间的步数可能未计入。',
    ],
    trackUnreadableTitle: [
        'The detailed route can’t be read',
        '未能讀取詳細路線',
        '无法读取详细路线',
    ],
    trackUnreadableMessage: [
        'The map shows its outline. The figures are complete.',
        '地圖只顯示路線輪廓，數據則完整無缺。',
        '地图只显示路线轮廓，数据仍然完整。',
    ],
    missingTitle: [
        'This activity isn’t in your journal',
        '日誌內沒有這項活動',
        '日志里没有这项活动',
    ],

    share: ['Share', '分享', '分享'],
    exportGpx: ['Export as GPX', '匯出為 GPX', '导出为 GPX'],
    exportGpxMessage: [
        'Open the route in other map apps',
        '在其他地圖應用程式開啟路線',
        '在其他地图应用中打开路线',
    ],
    shareFailed: [
        'Couldn’t share. Check your phone’s storage and try again.',
        '未能分享，請檢查手機的儲存空間後再試。',
        '未能分享，请检查手机的存储空间后重试。',
    ],
    deleteActivity: ['Delete activity', '刪除活動', '删除活动'],
    deleteTitle: ['Delete this activity?', '刪除這項活動？', '删除这项活动？'],
    deleteMessage: [
        '“{{name}}” and its route will be removed from this phone. You can’t undo this.',
        '「{{name}}」及其路線將從這部手機移除，無法復原。',
        '“{{name}}”及其路线将从此手机移除，无法恢复。',
    ],
    deleteFailed: [
        'Couldn’t delete the activity. Try again.',
        '未能刪除活動，請再試一次。',
        '未能删除活动，请重试。',
    ],
});
