import { createCipheriv, createDecipheriv, createHmac, hkdfSync, randomBytes } from 'node:crypto';

import { Injectable } from '@nestjs/common';

import { ApiConfig } from '../../config/apiConfig';
import { SECRET_HINT } from '../../config/server.config';

const KEY_BYTES = 32;
const CIPHER = 'aes-256-gcm';
const NONCE_BYTES = 12;
const TAG_BYTES = 16;

/** Derives an independent key for each purpose from `APP_SECRET`. */
@Injectable()
export class KeyService {
    private readonly secret: string;

    constructor({ server }: ApiConfig) {
        if (!server.APP_SECRET) {
            throw new Error(`APP_SECRET is required; ${SECRET_HINT}`);
        }
        this.secret = server.APP_SECRET;
    }

    deriveKey(purpose: string): Buffer {
        return Buffer.from(hkdfSync('sha256', this.secret, '', purpose, KEY_BYTES));
    }

    /** A keyed hash, for values such as phone numbers that are few enough to enumerate. */
    hashValue(purpose: string, value: string): Buffer {
        return createHmac('sha256', this.deriveKey(purpose)).update(value).digest();
    }

    /** Returns the nonce, the ciphertext and the authentication tag, concatenated. */
    encryptText(purpose: string, text: string): Buffer {
        const nonce = randomBytes(NONCE_BYTES);
        const cipher = createCipheriv(CIPHER, this.deriveKey(purpose), nonce);
        return Buffer.concat([nonce, cipher.update(text), cipher.final(), cipher.getAuthTag()]);
    }

    decryptText(purpose: string, encrypted: Buffer): string {
        const nonce = encrypted.subarray(0, NONCE_BYTES);
        const decipher = createDecipheriv(CIPHER, this.deriveKey(purpose), nonce);
        decipher.setAuthTag(encrypted.subarray(-TAG_BYTES));
        const ciphertext = encrypted.subarray(NONCE_BYTES, -TAG_BYTES);
        try {
            return Buffer.concat([decipher.update(ciphertext), decipher.final()]).toString();
        } catch (error) {
            throw new Error(`APP_SECRET is not the one that encrypted this ${purpose}`, {
                cause: error,
            });
        }
    }
}
