import { latLngBounds } from 'leaflet';

export const HONG_KONG_BOUNDS = latLngBounds([22.15, 113.83], [22.57, 114.45]);
