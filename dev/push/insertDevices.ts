import { queryDatabase } from '../api/database';

/** Inserts devices `device-1` onwards for all topics, alternating in platform and language. */
export async function insertDevices(databaseUrl: string, deviceCount: number): Promise<void> {
    await queryDatabase(
        databaseUrl,
        `INSERT INTO push_device (token, token_hash, platform, apns_environment, language, topics)
        SELECT 'device-' || number, sha256(('device-' || number)::bytea),
            (ARRAY['ios', 'android'])[number % 2 + 1], 'production',
            (ARRAY['en', 'zh-Hant', 'zh-Hans'])[number % 3 + 1],
            '{travel,traffic,weather,emergency}'
        FROM generate_series(1, $1::int) AS number`,
        [deviceCount],
    );
}
