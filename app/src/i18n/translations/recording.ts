import { defineTranslations } from '../defineTranslations';

export const recording = defineTranslations({
    title: ['Record', '記錄', '记录'],
    'kind.hike': ['Hike', '遠足', '徒步'],
    'kind.ride': ['Ride', '單車', '骑行'],
    'start.hike': ['Start hike', '開始遠足', '开始徒步'],
    'start.ride': ['Start ride', '開始踏單車', '开始骑行'],
    cardTitle: ['Record an activity', '記錄活動', '记录活动'],
    cardMessage: [
        'No route needed. Works offline and with the screen locked.',
        '毋須選擇路線，離線或鎖屏時也能記錄。',
        '无需选择路线，离线或锁屏时也能记录。',
    ],
    openRecording: ['Open recording', '開啟記錄', '打开记录'],
    busyTitle: ['You already have a recording', '你已有一項記錄', '你已有一项记录'],
    busyMessage: [
        'Stop that recording before you start another.',
        '請先結束該記錄，才開始新的記錄。',
        '请先结束该记录，再开始新的记录。',
    ],

    'permission.intro': [
        'Your phone will ask you to allow:',
        '手機將請你允許：',
        '手机将请你允许：',
    ],
    'permission.location': ['Location', '位置', '位置'],
    'permission.locationReason': [
        'Draws and measures your route',
        '用來繪製及量度你的路線',
        '用于绘制和测量你的路线',
    ],
    'permission.motion': ['Motion and fitness', '運動與健身', '运动与健身'],
    'permission.motionReason': ['Counts your steps', '用來計算步數', '用于计算步数'],
    'permission.notifications': ['Notifications', '通知', '通知'],
    'permission.notificationsReason': [
        'Warn you if you leave the route with the screen locked',
        '鎖屏時偏離路線也會提醒你',
        '锁屏时偏离路线也会提醒你',
    ],
    locationNeeded: [
        'Recording needs your precise location to draw your route and measure it.',
        '記錄活動需要你的精確位置，才能繪製及量度路線。',
        '记录活动需要你的精确位置，才能绘制和测量路线。',
    ],
    notificationsOffTitle: ['Notifications are off', '通知已關閉', '通知已关闭'],
    notificationsOffMessage: [
        'With the screen locked, you won’t be warned if you leave the route.',
        '鎖屏時偏離路線將不會收到提醒。',
        '锁屏时偏离路线将不会收到提醒。',
    ],

    'tracking.offerTitle': ['Hiker tracking', '遠足追蹤', '徒步追踪'],
    'tracking.offerMessage': [
        'After an accident, rescuers can look up your route by your phone number.',
        '如遇意外，救援人員可憑你的手機號碼查看你的路線。',
        '如遇意外，救援人员可凭你的手机号码查看你的路线。',
    ],
    'tracking.activeTitle': ['Hiker tracking is on', '遠足追蹤已開啟', '徒步追踪已开启'],
    'tracking.activeMessage': [
        'Your trip plan will change to:',
        '你的行程將更改為：',
        '你的行程将更改为：',
    ],
    'tracking.backBy': ['Back by {{time}}', '{{time}} 前返回', '{{time}} 前返回'],
    'tracking.startWith': ['Start with tracking', '開啟追蹤並出發', '开启追踪并出发'],
    'tracking.startWithout': ['Start without tracking', '不追蹤，直接出發', '不追踪，直接出发'],
    'tracking.stopTitle': ['Stop hiker tracking too?', '同時停止遠足追蹤？', '同时停止徒步追踪？'],
    'tracking.stopMessage': [
        'Rescuers will no longer be able to find you by your number, so keep it on until you are safely back. Your journal isn’t affected.',
        '停止後，救援人員將無法憑號碼找到你，請在安全返回後才停止。你的日誌不受影響。',
        '停止后，救援人员将无法凭号码找到你，请在安全返回后再停止。你的日志不受影响。',
    ],
    'tracking.stop': ['Stop tracking', '停止追蹤', '停止追踪'],
    'tracking.stopFailed': [
        'Tracking couldn’t be stopped. Open Hiker tracking and try again.',
        '未能停止追蹤，請開啟「遠足追蹤」再試。',
        '未能停止追踪，请打开“徒步追踪”重试。',
    ],
    'tracking.planFailed': [
        'Your trip plan couldn’t be saved. Check it in Hiker tracking.',
        '未能儲存行程，請到「遠足追蹤」查看。',
        '未能保存行程，请到“徒步追踪”查看。',
    ],

    'status.recording': ['Recording', '記錄中', '记录中'],
    'status.paused': ['Paused', '已暫停', '已暂停'],
    'status.interrupted': ['Interrupted', '已中斷', '已中断'],
    interruptedTitle: [
        'The app closed while recording',
        '應用程式在記錄期間關閉',
        '应用在记录期间关闭',
    ],
    interruptedMessage: [
        'Your route so far is safe. Resume it or save it.',
        '已記錄的路線仍然保留，你可以繼續或儲存。',
        '已记录的路线仍然保留，你可以继续或保存。',
    ],
    pause: ['Pause', '暫停', '暂停'],
    resume: ['Resume', '繼續', '继续'],
    stop: ['Stop', '結束', '结束'],
    sos: ['SOS', 'SOS', 'SOS'],

    distance: ['Distance', '距離', '距离'],
    duration: ['Duration', '時間', '用时'],
    speed: ['Speed', '速度', '速度'],
    steps: ['Steps', '步數', '步数'],
    partialSteps: ['Steps (partial)', '部分步數', '部分步数'],
    altitude: ['Altitude', '海拔', '海拔'],
    remaining: ['Remaining', '尚餘', '剩余'],
    'gps.good': ['GPS ±{{accuracy}} m', 'GPS ±{{accuracy}} 米', 'GPS ±{{accuracy}} 米'],
    'gps.weak': ['Weak GPS', 'GPS 訊號弱', 'GPS 信号弱'],
    'gps.searching': ['Finding GPS…', '正在搜尋 GPS…', '正在搜索 GPS…'],

    'offTrail.title.hike': [
        'You are {{distance}} off the trail',
        '你已偏離山徑 {{distance}}',
        '你已偏离山径 {{distance}}',
    ],
    'offTrail.title.ride': [
        'You are {{distance}} off the route',
        '你已偏離路線 {{distance}}',
        '你已偏离路线 {{distance}}',
    ],
    'offTrail.body.hike': [
        'The trail is to the {{direction}}',
        '山徑在{{direction}}面',
        '山径在{{direction}}面',
    ],
    'offTrail.body.ride': [
        'The route is to the {{direction}}',
        '路線在{{direction}}面',
        '路线在{{direction}}面',
    ],

    storageFullTitle: ['Your phone’s storage is full', '手機儲存空間已滿', '手机存储空间已满'],
    storageFullMessage: [
        'Recording continues. Free some space soon, or the latest part will be lost if the app closes.',
        '記錄仍在進行。請盡快騰出空間，否則應用程式關閉時會遺失最新的部分。',
        '记录仍在进行。请尽快腾出空间，否则应用关闭时会丢失最新的部分。',
    ],
    updatesFailedTitle: [
        'Your position isn’t being recorded',
        '未能記錄你的位置',
        '未能记录你的位置',
    ],
    updatesFailedMessage: [
        'Your phone didn’t start location updates.',
        '手機未有開始更新位置。',
        '手机没有开始更新位置。',
    ],
    startFailedTitle: ['Couldn’t start recording', '未能開始記錄', '未能开始记录'],
    startFailedMessage: [
        'Free some storage on your phone and try again.',
        '請騰出手機的儲存空間後再試。',
        '请腾出手机的存储空间后重试。',
    ],
    saveFailedTitle: ['Couldn’t save the recording', '未能儲存記錄', '未能保存记录'],
    saveFailedMessage: [
        'It is paused and nothing is lost. Free some storage on your phone and try again.',
        '記錄已暫停，內容沒有遺失。請騰出手機的儲存空間後再試。',
        '记录已暂停，内容没有丢失。请腾出手机的存储空间后重试。',
    ],
    discardFailed: [
        'Couldn’t discard the recording. Try again.',
        '未能捨棄記錄，請再試一次。',
        '未能放弃记录，请重试。',
    ],

    shortTitle: ['Save this short recording?', '儲存這項短記錄？', '保存这项短记录？'],
    shortMessage: [
        'You have moved less than {{distance}}.',
        '你移動的距離不足 {{distance}}。',
        '你移动的距离不足 {{distance}}。',
    ],
    keepRecording: ['Keep recording', '繼續記錄', '继续记录'],
    saveAnyway: ['Save anyway', '仍然儲存', '仍然保存'],
    discard: ['Discard', '捨棄', '放弃'],

    noRecordingTitle: ['Nothing is being recorded', '目前沒有進行記錄', '目前没有进行记录'],
    noRecordingMessage: [
        'Finished hikes and rides are in your journal.',
        '已完成的遠足及單車活動都在你的日誌內。',
        '已完成的徒步和骑行都在你的日志里。',
    ],
});
