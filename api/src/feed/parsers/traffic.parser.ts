import type { LocalizedText } from '@waypost/common';
import { DOMParser, onErrorStopParsing, type Document, type Element } from '@xmldom/xmldom';

import type { FeedAlert } from '../../alert/interfaces/feedAlert.interface';
import { convertToSimplified } from '../../content/simplifiedChinese';
import { collectTranslations, splitLines } from './feedText';
import { FeedFormatError } from './parseJsonFeed';

/** A message has no title. An incident names its road before the direction of travel. */
const ENGLISH_ROAD_PATTERN = /\blanes? of ([^(,.\n]{1,80}?) \([^)]*bounds?\)/;
const CHINESE_ROAD_PATTERN = /(?:^|[，的])([^，。的(\n]{1,30})\([^)]*方向\)/;

function parseXml(text: string): Document {
    try {
        return new DOMParser({ onError: onErrorStopParsing }).parseFromString(text, 'text/xml');
    } catch (error) {
        throw new FeedFormatError(`document is not XML: ${(error as Error).message}`);
    }
}

function readField(message: Element, tagName: string): string {
    const text = message.getElementsByTagName(tagName).item(0)?.textContent ?? '';
    return splitLines(text).join('\n');
}

function createTitle(englishText: string, chineseText: string): LocalizedText {
    const englishRoad = ENGLISH_ROAD_PATTERN.exec(englishText)?.[1];
    const chineseRoad = CHINESE_ROAD_PATTERN.exec(chineseText)?.[1];
    const chineseTitle = chineseRoad ? `交通消息：${chineseRoad}` : '特別交通消息';
    return {
        en: englishRoad ? `Traffic news: ${englishRoad}` : 'Special traffic news',
        'zh-Hant': chineseTitle,
        'zh-Hans': convertToSimplified(chineseTitle),
    };
}

function createAlert(message: Element, index: number): FeedAlert {
    const messageId = readField(message, 'msgID');
    if (!/^\w{1,50}$/.test(messageId)) {
        throw new FeedFormatError(
            `message[${index}].msgID is invalid; the value is "${messageId}"`,
        );
    }
    const englishText = readField(message, 'EngText').replaceAll(' ,', ',');
    const chineseText = readField(message, 'ChinText');
    const texts = {
        en: englishText,
        'zh-Hant': chineseText,
        'zh-Hans': convertToSimplified(chineseText),
    };
    const body = collectTranslations((language) => texts[language]);
    if (body === null) {
        throw new FeedFormatError(`message[${index}] has neither EngText nor ChinText`);
    }
    return {
        id: `traffic-${messageId}`,
        type: 'traffic',
        level: 'none',
        destination: null,
        countryCode: null,
        scope: null,
        title: createTitle(englishText, chineseText),
        body,
        // ReferenceDate is the time of the response, not of the incident.
        issuedAt: null,
        expiresAt: null,
    };
}

/** Parses the Transport Department's special traffic news. A message is in force while listed. */
export function parseTrafficNews(text: string): FeedAlert[] {
    const root = parseXml(text).documentElement;
    const messages = [...(root?.getElementsByTagName('message') ?? [])];
    // An empty body element means no news. Anything else without a message is an error page.
    const isEmptyList = root?.localName === 'body' && root.textContent?.trim() === '';
    if (messages.length === 0 && !isEmptyList) {
        throw new FeedFormatError('document has no message element');
    }
    return messages.map(createAlert);
}
