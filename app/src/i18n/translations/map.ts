import { defineTranslations } from '../defineTranslations';

export const map = defineTranslations({
    start: ['Start', '起點', '起点'],
    finish: ['Finish', '終點', '终点'],
    position: ['Your position', '你的位置', '你的位置'],
    zoomIn: ['Zoom in', '放大', '放大'],
    zoomOut: ['Zoom out', '縮小', '缩小'],
    follow: ['Follow my position', '跟隨我的位置', '跟随我的位置'],
    showEverything: ['Fit the map', '顯示全部範圍', '显示全部范围'],
    expand: ['Open the full map', '開啟完整地圖', '打开完整地图'],
    showMap: ['Show on a map', '在地圖顯示', '在地图上显示'],
    showList: ['Show as a list', '以清單顯示', '以列表显示'],
    improveMap: ['Improve this map', '改善此地圖', '改进此地图'],
    elevationProfile: [
        'Elevation profile, from {{min}} m at the lowest to {{max}} m at the highest',
        '高度變化圖，最低 {{min}} 米，最高 {{max}} 米',
        '海拔变化图，最低 {{min}} 米，最高 {{max}} 米',
    ],
    elevation: ['{{value}} m', '{{value}} 米', '{{value}} 米'],
});
