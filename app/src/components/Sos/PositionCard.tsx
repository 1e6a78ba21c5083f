import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import type { NearbyPost, PositionReport } from '../../domain/sos/positionReport';
import { useFormatter } from '../../providers/useFormatter';
import { describePostOffset } from '../../services/sos/safetyMessage';
import { useTheme } from '../../theme';
import { AppText, Banner, Card, Figure, SampleDataNotice, useLayoutStyles } from '../ui';
import { useStyles } from './style';

function PostRow({ post }: { post: NearbyPost }): ReactElement {
    const { t, i18n } = useTranslation('sos');
    const styles = useStyles();
    const layout = useLayoutStyles();
    return (
        <View accessible style={styles.post}>
            <View style={styles.postPlate}>
                <AppText variant="figure" color="lime">
                    {post.id}
                </AppText>
            </View>
            <View style={layout.shrink}>
                <AppText variant="secondary">{t('position.post')}</AppText>
                <AppText variant="cardTitle">{describePostOffset(post, i18n)}</AppText>
            </View>
        </View>
    );
}

export function SearchingCard(): ReactElement {
    const { t } = useTranslation('sos');
    const layout = useLayoutStyles();
    const { colors } = useTheme();
    return (
        <Card style={layout.row}>
            <ActivityIndicator aria-hidden color={colors.link} />
            <View style={layout.fill}>
                <AppText variant="cardTitle">{t('position.searching')}</AppText>
                <AppText variant="secondary">{t('position.searchingMessage')}</AppText>
            </View>
        </Card>
    );
}

interface PositionCardProps {
    report: PositionReport;
    hasSamplePost: boolean;
}

export function PositionCard({ report, hasSamplePost }: PositionCardProps): ReactElement {
    const { t } = useTranslation('sos');
    const styles = useStyles();
    const formatter = useFormatter();
    const { fix, coordinates, gridReference, post } = report;
    const age = formatter.formatAge(report.ageMs);
    const accuracy = fix.accuracyM === null ? null : `±${formatter.formatDistance(fix.accuracyM)}`;
    return (
        <Card>
            <View style={styles.positionHeader}>
                <AppText variant="cardTitle" role="heading">
                    {t('position.title')}
                </AppText>
                <AppText variant="secondary">{accuracy ? `${accuracy} · ${age}` : age}</AppText>
            </View>
            {post && <PostRow post={post} />}
            <View style={styles.figures}>
                {gridReference && (
                    <Figure
                        label={t('position.gridReference')}
                        value={gridReference}
                        variant={post ? 'cardTitle' : 'figure'}
                        style={styles.figure}
                    />
                )}
                <Figure
                    label={t('position.coordinates')}
                    value={coordinates}
                    variant={post ? 'cardTitle' : 'section'}
                    style={styles.figure}
                />
            </View>
            {report.isStale && (
                <Banner
                    icon="clock-alert-outline"
                    tone="warning"
                    title={t('position.stale', { age })}
                    message={t('position.staleMessage')}
                />
            )}
            {report.isImprecise && (
                <Banner
                    icon="map-marker-question"
                    tone="warning"
                    title={t('position.imprecise')}
                    message={t('position.impreciseMessage')}
                />
            )}
            {hasSamplePost && <SampleDataNotice />}
        </Card>
    );
}
