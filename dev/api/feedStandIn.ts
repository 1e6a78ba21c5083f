import type { StandIn } from './standIn';

export async function createFeedStandIn(_openDataDirectory: string | undefined): Promise<StandIn> {
    return {};
}
