export type CancelTimer = () => void;

export interface ClockGateway {
    /** Epoch milliseconds. The user or the network can move this clock in either direction. */
    getTimeMs(): number;
    /** Never moves back, but restarts with the process and may pause while the phone sleeps. */
    getMonotonicMs(): number;
    /** Android pauses timers in the background, except during a location task callback. */
    setTimer(callback: () => void, delayMs: number): CancelTimer;
}
