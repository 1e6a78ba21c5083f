import type { i18n as I18n } from 'i18next';

import { describeDestination } from '../../domain/links';
import type { NearbyPost, PositionReport } from '../../domain/sos/positionReport';
import { Formatter } from '../formatter';

export type SafetyTemplate = 'safe' | 'help';

/** Below this distance, the error of a fix makes the direction meaningless. */
const MIN_DIRECTION_DISTANCE_M = 15;

/** "45 m north-west", from the user to the post. */
export function describePostOffset({ distanceM, bearingDegrees }: NearbyPost, i18n: I18n): string {
    const formatter = new Formatter(i18n);
    return distanceM < MIN_DIRECTION_DISTANCE_M
        ? i18n.t('sos:position.within', {
              distance: formatter.formatDistance(MIN_DIRECTION_DISTANCE_M),
          })
        : i18n.t('sos:position.offset', {
              distance: formatter.formatDistance(distanceM),
              direction: formatter.formatDirection(bearingDegrees),
          });
}

/** The lines that follow the template. They give the fix's time, because an SMS can arrive late. */
export function describePosition(report: PositionReport | null, i18n: I18n): string {
    if (!report) {
        return i18n.t('sos:message.noPosition');
    }
    const { fix, ageMs, coordinates, gridReference, post } = report;
    const formatter = new Formatter(i18n);
    const time = formatter.formatDateTime(fix.t, fix.t + ageMs);
    const accuracy = fix.accuracyM === null ? '' : ` (±${formatter.formatDistance(fix.accuracyM)})`;
    return [
        report.isStale
            ? i18n.t('sos:message.lastPosition', { time, age: formatter.formatAge(ageMs) })
            : i18n.t('sos:message.position', { time }),
        coordinates + accuracy,
        gridReference && i18n.t('sos:message.gridReference', { gridReference }),
        post &&
            i18n.t('sos:message.post', { postId: post.id, offset: describePostOffset(post, i18n) }),
        `https://maps.google.com/?q=${describeDestination(fix)}`,
    ]
        .filter(Boolean)
        .join('\n');
}

export function createSafetyMessage(
    template: SafetyTemplate,
    report: PositionReport | null,
    i18n: I18n,
): string {
    return `${i18n.t(`sos:message.${template}`)}\n${describePosition(report, i18n)}`;
}
