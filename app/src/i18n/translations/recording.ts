import { defineTranslations } from '../defineTranslations';

export const recording = defineTranslations({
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
        '山径在{{direction}}方向',
    ],
    'offTrail.body.ride': [
        'The route is to the {{direction}}',
        '路線在{{direction}}面',
        '路线在{{direction}}方向',
    ],
});
