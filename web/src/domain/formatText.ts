export function capitalizeText(text: string): string {
    return text.charAt(0).toUpperCase() + text.slice(1);
}

export function formatNumber(value: number): string {
    return value.toLocaleString('en-GB');
}

/** "1 item" or "1,078 items". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
    return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

/** "openingHours", "opening-hours" and "opening.hours" become "Opening hours". */
export function formatIdentifier(identifier: string): string {
    const words = identifier.replace(/([a-z\d])([A-Z])/g, '$1 $2').replace(/[-_.]/g, ' ');
    return capitalizeText(words.toLowerCase());
}
