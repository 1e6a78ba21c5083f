import { exitWithError } from '@waypost/api/cli/exitWithError';
import { concurrently } from 'concurrently';

import { printStaffLogins } from './api/printStaffLogins';
import { startDevelopmentApi } from './api/startDevelopmentApi';
import { APP_DIRECTORY, DEV_DIRECTORY, EXPO_ENVIRONMENT } from './runExpo';

const METRO_PORT = 8081;
const PREVIEW_PORT = 8082;

async function startDevelopment(): Promise<void> {
    // The API starts first, so that an unreachable PostgreSQL gives one message and nothing else.
    const api = await startDevelopmentApi();
    const env = {
        ...EXPO_ENVIRONMENT,
        EXPO_UNSTABLE_HEADLESS: '1',
        EXPO_PUBLIC_API_PORT: String(api.port),
    };
    const { result } = concurrently(
        [
            { name: 'office', command: 'npm run --silent dev --workspace web -- --logLevel warn' },
            {
                name: 'metro',
                command: `npx expo start --dev-client --port ${METRO_PORT}`,
                cwd: APP_DIRECTORY,
                env,
            },
            {
                name: 'preview',
                command: `npx expo start --localhost --port ${PREVIEW_PORT}`,
                cwd: DEV_DIRECTORY,
                env,
            },
        ],
        { killOthersOn: ['failure', 'success'] },
    );

    console.log(`
App preview:  http://localhost:${PREVIEW_PORT}
Back office:  http://localhost:5173/office/
API:          ${api.url}  (OpenAPI: /openapi.json)
Metro:        port ${METRO_PORT}, for a development build on a phone
`);
    printStaffLogins();

    // The commands end together, on Ctrl-C or when one fails; each has printed its own error.
    const exitCode = await result.then(
        () => 0,
        () => 1,
    );
    await api.stop();
    process.exit(exitCode);
}

startDevelopment().catch(exitWithError);
