import sharp from 'sharp';

const SHEET_COLUMN_COUNT = 5;
const COLUMN_WIDTH = 390;
const GAP = 12;

/** Writes `<pathPrefix>-1.png` and so on, each with a few screenshots side by side. */
export async function writeContactSheets(
    imagePaths: readonly string[],
    pathPrefix: string,
): Promise<void> {
    for (let start = 0; start < imagePaths.length; start += SHEET_COLUMN_COUNT) {
        const images = await Promise.all(
            imagePaths
                .slice(start, start + SHEET_COLUMN_COUNT)
                .map((imagePath) =>
                    sharp(imagePath).resize(COLUMN_WIDTH).toBuffer({ resolveWithObject: true }),
                ),
        );
        const width = images.length * (COLUMN_WIDTH + GAP) - GAP;
        const height = Math.max(...images.map(({ info }) => info.height));
        await sharp({ create: { width, height, channels: 3, background: 'gray' } })
            .composite(
                images.map(({ data }, columnIndex) => ({
                    input: data,
                    top: 0,
                    left: columnIndex * (COLUMN_WIDTH + GAP),
                })),
            )
            .toFile(`${pathPrefix}-${start / SHEET_COLUMN_COUNT + 1}.png`);
    }
}
