import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCollection } from '../../providers/useCollection';
import { HelplineRow } from '../Helplines/HelplineRow';
import { AppText, RowGroup, Screen, SectionHeader, type ScreenProps } from '../ui';
import { MissingArticle, PointCard, SourceList } from './ArticleParts';

export function SafetyGuideScreen({ route }: ScreenProps<'SafetyGuide'>): ReactElement {
    const { t } = useTranslation('info');
    const guides = useCollection('safety-guides');
    const allHelplines = useCollection('helplines').items;
    const guide = guides.items.find(({ id }) => id === route.params.guideId);
    if (!guide) {
        return (
            <Screen title={t('guides.title')}>
                <MissingArticle isLoading={guides.data === null} />
            </Screen>
        );
    }
    const helplines = guide.helplineIds.flatMap((helplineId) =>
        allHelplines.filter(({ id }) => id === helplineId),
    );

    return (
        <Screen title={guide.title}>
            <AppText color="secondaryText">{guide.summary}</AppText>
            {guide.sections.map((section) => (
                <PointCard key={section.heading} {...section} />
            ))}
            {helplines.length > 0 && (
                <>
                    <SectionHeader title={t('guides.whoToCall')} />
                    <RowGroup>
                        {helplines.map((helpline) => (
                            <HelplineRow key={helpline.id} helpline={helpline} />
                        ))}
                    </RowGroup>
                </>
            )}
            <SourceList sources={guide.sources} />
        </Screen>
    );
}
