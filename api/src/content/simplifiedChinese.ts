import { isLocalizedText } from '@waypost/common';
import { Converter } from 'opencc-js/t2cn';

export const convertToSimplified: (text: string) => string = Converter({ from: 'hk', to: 'cn' });

function fillValue(value: unknown): unknown {
    if (Array.isArray(value)) {
        return value.map(fillValue);
    }
    if (isLocalizedText(value)) {
        const traditional = value['zh-Hant'];
        return traditional && !value['zh-Hans']
            ? { ...value, 'zh-Hans': convertToSimplified(traditional) }
            : value;
    }
    if (typeof value !== 'object' || value === null || 'coordinates' in value) {
        return value;
    }
    return Object.fromEntries(Object.entries(value).map(([key, field]) => [key, fillValue(field)]));
}

/** Derives the missing Simplified Chinese of each `LocalizedText` in JSON data `value`. */
export function fillSimplifiedChinese<Value>(value: Value): Value {
    return fillValue(value) as Value;
}
