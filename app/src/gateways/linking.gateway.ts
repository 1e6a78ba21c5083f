export interface LinkingGateway {
    /** Resolves false when no app on the phone opens `url`. */
    openUrl(url: string): Promise<boolean>;
    /** Opens this app's page in the system settings. */
    openSettings(): Promise<void>;
}
