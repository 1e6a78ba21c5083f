/** Metro resolves an image file to an asset id. */
declare module '*.png' {
    const assetId: number;
    export default assetId;
}
