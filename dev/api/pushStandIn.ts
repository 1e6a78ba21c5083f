import type { StandIn } from './standIn';

export async function createPushStandIn(): Promise<StandIn> {
    return {};
}
