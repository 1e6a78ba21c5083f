const MINOR_WORDS = new Set(['and', 'of', 'the', 'via']);
const SPELLINGS = new Map([
    ['maclehose', 'MacLehose'],
    ['acc', 'Accessible'],
    ['rt', 'Route'],
    ['mtb', 'MTB'],
    ['bbq', 'BBQ'],
    ['hk', 'HK'],
]);
/** "To" is also a syllable of place names. */
const PLACE_NAMES_WITH_TO = /\b(Tai to Yan|Man Kam to|to Tei Wan|to Kwa (Wan|Peng))\b/g;

function formatWord(word: string, offset: number): string {
    if (offset > 0 && (MINOR_WORDS.has(word) || word === 'to')) {
        return word;
    }
    return SPELLINGS.get(word) ?? word.charAt(0).toUpperCase() + word.slice(1);
}

/** Converts an upper-case English name to title case, and "A To B" to "A to B". */
export function formatRouteName(name: string): string {
    const titledName =
        name === name.toUpperCase()
            ? name.toLowerCase().replace(/\p{L}[\p{L}'’]*/gu, formatWord)
            : name.replace(/ To /g, ' to ');
    return titledName
        .replace(/\bto to\b/g, 'to To')
        .replace(PLACE_NAMES_WITH_TO, (placeName) => placeName.replace(/\bto\b/, 'To'));
}
