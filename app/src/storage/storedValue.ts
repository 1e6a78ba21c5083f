import { z } from 'zod';

import { parseJson } from '../domain/parseJson';
import type { KeyValueStorageGateway } from '../gateways/keyValueStorage.gateway';

export interface StoredValueFormat<Value> {
    key: string;
    schema: z.ZodType<Value>;
    /** `migrations[0]` converts version 1 to version 2, and so on. Append one for each change. */
    migrations?: readonly ((data: unknown) => unknown)[];
}

const envelopeSchema = z.object({ version: z.number().int().positive(), data: z.unknown() });

/** One versioned, schema-validated JSON value. */
export class StoredValue<Value> {
    constructor(
        private readonly storage: KeyValueStorageGateway,
        private readonly format: StoredValueFormat<Value>,
    ) {}

    /** Resolves null for a missing or damaged value. Rejects on a read error. */
    async read(): Promise<Value | null> {
        const { key, schema, migrations = [] } = this.format;
        const text = await this.storage.getItem(key);
        const envelope = text === null ? null : parseJson(text, envelopeSchema);
        if (!envelope) {
            return null;
        }
        const data = migrations
            .slice(envelope.version - 1)
            .reduce((previousData, migrate) => migrate(previousData), envelope.data);
        return schema.safeParse(data).data ?? null;
    }

    /** Resolves the length of the stored text, which approximates its size in bytes. */
    async write(data: Value): Promise<number> {
        const version = (this.format.migrations?.length ?? 0) + 1;
        const text = JSON.stringify({ version, data });
        await this.storage.setItem(this.format.key, text);
        return text.length;
    }

    async remove(): Promise<void> {
        await this.storage.removeItem(this.format.key);
    }
}
