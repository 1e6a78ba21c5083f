import { HELPLINE_GROUPS } from '@waypost/common';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCollection } from '../../providers/useCollection';
import { ResourceView, Screen } from '../ui';
import { GroupedRows } from './GroupedRows';
import { HelplineRow } from './HelplineRow';

export function HelplinesScreen(): ReactElement {
    const { t } = useTranslation('info');
    const helplines = useCollection('helplines');
    return (
        <Screen title={t('helplines.title')} onRefresh={helplines.refresh}>
            <ResourceView resource={helplines}>
                {({ items }) => (
                    <GroupedRows
                        groups={HELPLINE_GROUPS}
                        items={items}
                        getGroupTitle={(group) => t(`helplines.group.${group}`)}
                        renderRow={(helpline) => (
                            <HelplineRow key={helpline.id} helpline={helpline} />
                        )}
                    />
                )}
            </ResourceView>
        </Screen>
    );
}
