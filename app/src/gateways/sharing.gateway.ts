export interface SharingGateway {
    /** Opens the share sheet for a `file://` URL. Resolves on cancellation too. */
    shareFile(
        fileUri: string,
        mimeType: 'image/png' | 'image/jpeg' | 'application/gpx+xml',
    ): Promise<void>;
    shareText(text: string): Promise<void>;
}
