import { hasImageSignature, IMAGE_SIGNATURE_BYTE_COUNT } from '../../domain/map/tiles';
import { DAY_MS } from '../../domain/time';
import type { FileEntry, FilePath } from '../../gateways/fileStorage.gateway';
import type { Gateways } from '../../gateways/gateways';

const ROOT_DIRECTORY: FilePath = 'cache/tiles';
/** Mapbox's terms allow no longer. */
const MAX_TILE_AGE_MS = 30 * DAY_MS;

/** Names the style by the address before `{z}`, which excludes the access token. */
function createStyleName(urlTemplate: string): string {
    const [styleUrl = ''] = urlTemplate.split(/\{z\}|\?/);
    return styleUrl.replace(/[^a-z0-9]+/gi, '-');
}

/** The files that the native map writes as `{z}/{x}/{y}`. It never deletes one itself. */
export class TileCache {
    readonly directory: FilePath;
    /** The modification time at which each file was last found to be an image. */
    private readonly verifiedFiles = new Map<FilePath, number>();

    constructor(private readonly gateways: Pick<Gateways, 'clock' | 'config' | 'fileStorage'>) {
        const styleName = createStyleName(gateways.config.tileUrlTemplate ?? '');
        this.directory = `${ROOT_DIRECTORY}/${styleName}`;
    }

    /**
     * Deletes expired tiles, tiles of other styles, and the error responses that iOS stores as
     * tiles. Resolves the `{z}/{x}/{y}` of each tile that remains.
     */
    async pruneFiles(): Promise<string[]> {
        const { fileStorage } = this.gateways;
        const tileKeys: string[] = [];
        for (const file of await fileStorage.listFiles(ROOT_DIRECTORY)) {
            if (await this.isUsableTile(file)) {
                this.verifiedFiles.set(file.path, file.modifiedAtMs);
                tileKeys.push(file.path.slice(this.directory.length + 1));
            } else {
                await fileStorage.deleteFile(file.path);
            }
        }
        return tileKeys;
    }

    async getSizeBytes(): Promise<number> {
        const files = await this.gateways.fileStorage.listFiles(ROOT_DIRECTORY);
        return files.reduce((totalBytes, { sizeBytes }) => totalBytes + sizeBytes, 0);
    }

    clear(): Promise<void> {
        return this.gateways.fileStorage.deleteDirectory(ROOT_DIRECTORY);
    }

    private async isUsableTile({ path, modifiedAtMs }: FileEntry): Promise<boolean> {
        const { clock, fileStorage } = this.gateways;
        const isExpired = clock.getTimeMs() - modifiedAtMs > MAX_TILE_AGE_MS;
        if (isExpired || !path.startsWith(`${this.directory}/`)) {
            return false;
        }
        return (
            this.verifiedFiles.get(path) === modifiedAtMs ||
            hasImageSignature(await fileStorage.readFirstBytes(path, IMAGE_SIGNATURE_BYTE_COUNT))
        );
    }
}
