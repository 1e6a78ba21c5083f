import { exitWithError } from '@waypost/api/cli/exitWithError';

import { printStaffLogins } from './printStaffLogins';
import { startDevelopmentApi } from './startDevelopmentApi';

async function runDevelopmentApi(): Promise<void> {
    const api = await startDevelopmentApi();
    console.log(`API:      ${api.url}\nOpenAPI:  ${api.url}/openapi.json`);
    printStaffLogins();
    for (const signal of ['SIGINT', 'SIGTERM']) {
        process.once(signal, () => api.stop().then(() => process.exit(), exitWithError));
    }
}

runDevelopmentApi().catch(exitWithError);
