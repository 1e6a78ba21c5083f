import { COLLECTION_NAMES } from '@waypost/common';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../providers/ServicesProvider';
import { useAppSelector } from '../../store/useAppSelector';
import { ListRow, RowGroup } from '../ui';

/** The feeds and the bundled content and assets, which carry no `attribution`. */
const FIXED_CREDITS = [
    'weather',
    'travel',
    'traffic',
    'border',
    'places',
    'numbers',
    'boundary',
    'countries',
    'advice',
    'maps',
    'flags',
    'icons',
    'font',
] as const;

export function DataCredits(): ReactElement {
    const { t } = useTranslation('privacy');
    const { content } = useServices();
    const collections = useAppSelector((state) => state.content);

    useEffect(() => {
        COLLECTION_NAMES.forEach((name) => void content.getCollection(name).load());
    }, [content]);

    return (
        <RowGroup>
            {COLLECTION_NAMES.map((name) => {
                const attribution = collections[name]?.data?.attribution;
                return (
                    attribution && (
                        <ListRow
                            key={name}
                            title={t(`collection.${name}`)}
                            subtitle={attribution}
                        />
                    )
                );
            })}
            {FIXED_CREDITS.map((name) => (
                <ListRow
                    key={`credit.${name}`}
                    title={t(`credit.${name}.title`)}
                    subtitle={t(`credit.${name}.source`)}
                />
            ))}
        </RowGroup>
    );
}
