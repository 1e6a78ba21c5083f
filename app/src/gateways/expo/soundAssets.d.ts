/** Metro resolves a sound file to an asset id. */
declare module '*.wav' {
    const assetId: number;
    export default assetId;
}
