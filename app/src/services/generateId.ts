import { customRandom, urlAlphabet } from 'nanoid';

import type { SystemGateway } from '../gateways/system.gateway';

const ID_LENGTH = 21;

/** nanoid's default generator needs a global `crypto`, which Hermes lacks. */
export function generateId(system: SystemGateway): string {
    return customRandom(urlAlphabet, ID_LENGTH, (byteCount) =>
        system.generateRandomBytes(byteCount),
    )();
}
