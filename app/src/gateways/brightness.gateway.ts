/** The screen's brightness while the app is shown. It needs no permission, and neither call rejects. */
export interface BrightnessGateway {
    /** Safe to repeat. iOS undoes it when the screen locks. */
    maximizeBrightness(): Promise<void>;
    /** Returns to the user's brightness. Does nothing unless it was maximized. */
    restoreBrightness(): Promise<void>;
}
