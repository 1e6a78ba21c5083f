import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../providers/ServicesProvider';
import { ListRow, RowGroup, SectionHeader, showToast, useDialog } from '../ui';

function formatSize(sizeBytes: number): string {
    return sizeBytes < 1e6
        ? `${Math.ceil(sizeBytes / 1e3)} KB`
        : `${(sizeBytes / 1e6).toFixed(1)} MB`;
}

export function CacheSettings(): ReactElement {
    const { t } = useTranslation('settings');
    const { content, tiles } = useServices();
    const showDialog = useDialog();
    const [sizeBytes, setSizeBytes] = useState<number | null>(null);

    useEffect(() => {
        Promise.all([content.getCacheSizeBytes(), tiles.getCacheSizeBytes()]).then(
            ([contentBytes, tileBytes]) => setSizeBytes(contentBytes + tileBytes),
            () => setSizeBytes(null),
        );
    }, [content, tiles]);

    async function clearCache(): Promise<void> {
        const isConfirmed = await showDialog({
            title: t('clearCacheTitle'),
            message: t('clearCacheMessage'),
            confirmLabel: t('clearCache'),
            isDestructive: true,
        });
        if (!isConfirmed) {
            return;
        }
        try {
            await Promise.all([content.clearCache(), tiles.clearCache()]);
            setSizeBytes(0);
            showToast(t('cacheCleared'));
        } catch {
            showToast(t('clearCacheFailed'));
        }
    }

    return (
        <>
            <SectionHeader title={t('storage')} />
            <RowGroup>
                <ListRow
                    icon="broom"
                    title={t('clearCache')}
                    subtitle={
                        sizeBytes === null ? null : t('cacheSize', { size: formatSize(sizeBytes) })
                    }
                    onPress={() => void clearCache()}
                />
            </RowGroup>
        </>
    );
}
