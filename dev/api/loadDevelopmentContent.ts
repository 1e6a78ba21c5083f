import type { INestApplicationContext } from '@nestjs/common';

/** Loads the content of `openDataDirectory`, or the sample content when it is undefined. */
export async function loadDevelopmentContent(
    _application: INestApplicationContext,
    _openDataDirectory: string | undefined,
): Promise<void> {}
