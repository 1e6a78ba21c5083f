import { ApiConfig } from '../../config/apiConfig';
import { KeyService } from './key.service';

function createKeyService(secretSuffix: string) {
    return new KeyService(
        new ApiConfig({
            DATABASE_URL: 'postgres://localhost/waypost',
            APP_SECRET: `abcdefghijklmnopqrstuvwxyz012345-${secretSuffix}`,
        }),
    );
}

it('decrypts what another process encrypted with the same secret', () => {
    const encrypted = createKeyService('a').encryptText('totpSecret', 'text');

    expect(createKeyService('a').decryptText('totpSecret', encrypted)).toBe('text');
});

it('names APP_SECRET when it has changed since the encryption', () => {
    const encrypted = createKeyService('a').encryptText('totpSecret', 'text');

    expect(() => createKeyService('b').decryptText('totpSecret', encrypted)).toThrow('APP_SECRET');
});

it('hashes a number differently under each secret', () => {
    expect(createKeyService('a').hashValue('phone', '61234567')).not.toEqual(
        createKeyService('b').hashValue('phone', '61234567'),
    );
});
