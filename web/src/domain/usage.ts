export function sumCounts(counts: readonly number[]): number {
    return counts.reduce((sum, count) => sum + count, 0);
}

/** The smallest round, even number that is at least `value`, so that its half is a whole number. */
export function calculateAxisMaximum(value: number): number {
    const magnitude = 10 ** Math.floor(Math.log10(Math.max(value, 1)));
    const factor = [1, 2, 4, 6, 8].find((candidate) => candidate * magnitude >= value) ?? 10;
    return Math.max(2, factor * magnitude);
}
