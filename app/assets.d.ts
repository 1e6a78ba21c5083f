// Metro resolves an asset file to an asset id.

declare module '*.png' {
    const assetId: number;
    export default assetId;
}

declare module '*.wav' {
    const assetId: number;
    export default assetId;
}
