import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../providers/ServicesProvider';
import { useAppSelector } from '../../store/useAppSelector';
import { FeatureTile, TileGrid } from '../ui';
import { FlashlightSheet, WhistleSheet } from './SignalSheets';

export function ToolTiles(): ReactElement {
    const { t } = useTranslation(['sos', 'common', 'firstAid']);
    const navigation = useNavigation();
    const { flashlight, whistle } = useServices();
    const contactCount = useAppSelector((state) => state.sos.contacts.length);
    const { isOn: isWhistleOn, endReason } = useAppSelector((state) => state.whistle);
    const isLightOn = useAppSelector((state) => state.flashlight.source !== null);
    const [openSheet, setOpenSheet] = useState<'whistle' | 'flashlight' | null>(null);
    const closeSheet = (): void => setOpenSheet(null);
    const idleWhistleStatus = endReason ? t('whistle.stopped') : t('common:off');
    return (
        <>
            <TileGrid>
                <FeatureTile
                    icon="message-text"
                    title={t('safetyCheck.title')}
                    subtitle={
                        contactCount === 0
                            ? t('contacts.add')
                            : t('contacts.count', { count: contactCount })
                    }
                    onPress={() => navigation.navigate('SafetyCheck')}
                />
                <FeatureTile
                    icon="whistle"
                    title={t('whistle.title')}
                    subtitle={isWhistleOn ? t('tapToStop') : idleWhistleStatus}
                    isActive={isWhistleOn}
                    onPress={() => (isWhistleOn ? void whistle.stop() : setOpenSheet('whistle'))}
                />
                <FeatureTile
                    icon="flashlight"
                    title={t('flashlight.title')}
                    subtitle={isLightOn ? t('tapToStop') : t('common:off')}
                    isActive={isLightOn}
                    onPress={() => (isLightOn ? flashlight.stop() : setOpenSheet('flashlight'))}
                />
                <FeatureTile
                    icon="medical-bag"
                    title={t('firstAid:title')}
                    subtitle={t('worksOffline')}
                    onPress={() => navigation.navigate('FirstAid')}
                />
            </TileGrid>
            <WhistleSheet isOpen={openSheet === 'whistle'} onClose={closeSheet} />
            <FlashlightSheet isOpen={openSheet === 'flashlight'} onClose={closeSheet} />
        </>
    );
}
