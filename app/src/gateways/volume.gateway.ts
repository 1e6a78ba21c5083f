/** The system's media volume, from 0 to 1. A player's own volume cannot exceed it. */
export interface VolumeGateway {
    getVolume(): Promise<number>;
    setVolume(volume: number): Promise<void>;
}
