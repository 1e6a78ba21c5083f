import type { PhoneDriver } from './phoneDriver';

/** One screen in one state. A file in scenes/ exports `scenes: Scene[]`. */
export interface Scene {
    name: string;
    /** Runs before the app launches, to set permissions, the network or stand-in servers. */
    prepare?(driver: PhoneDriver): Promise<void>;
    /** Brings the launched app to the state to capture. */
    run?(driver: PhoneDriver): Promise<void>;
}
