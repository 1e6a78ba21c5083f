import type { SafetyGuide } from '@waypost/common';

import { createSearch } from './search';

/** Searches the guides' whole text, and their titles in the other languages. */
export function createSafetyGuideSearch(
    guides: readonly SafetyGuide[],
): (query: string) => SafetyGuide[] {
    return createSearch(guides, (guide) => [
        guide.title,
        guide.summary,
        ...guide.sections.flatMap((section) => [section.heading, ...section.points]),
        ...(guide.searchTerms ?? []),
    ]);
}
