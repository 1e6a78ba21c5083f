import { AlertDetailScreen } from '../../components/Alerts/AlertDetailScreen';
import { AlertListScreen } from '../../components/Alerts/AlertListScreen';
import type { FeatureScreens } from '../featureScreens';

export interface AlertsParamList {
    AlertList: { isTravelOnly: boolean };
    AlertDetail: { alertId: string };
}

export const alertsScreens: FeatureScreens<AlertsParamList> = {
    inTabs: { AlertDetail: AlertDetailScreen, AlertList: AlertListScreen },
};
