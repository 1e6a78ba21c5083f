import { readdirSync } from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

import { exitWithError } from '@waypost/api/cli/exitWithError';

const FAULT_SUFFIX = '.fault.ts';

/** A fault script throws when an expectation fails, and otherwise returns what it observed. */
interface FaultModule {
    runFault(): Promise<string>;
}

/** Runs each dev/faults/*.fault.ts whose name contains one of `filters`, or all of them. */
async function runFaults(filters: string[]): Promise<void> {
    const allNames = readdirSync(__dirname)
        .filter((fileName) => fileName.endsWith(FAULT_SUFFIX))
        .map((fileName) => path.basename(fileName, FAULT_SUFFIX));
    const names = allNames.filter(
        (name) => filters.length === 0 || filters.some((filter) => name.includes(filter)),
    );
    if (names.length === 0) {
        throw new Error(`Usage: npm run faults -- [${allNames.join(' | ')}]`);
    }
    for (const name of names) {
        try {
            const moduleUrl = pathToFileURL(path.join(__dirname, name + FAULT_SUFFIX));
            const fault = (await import(moduleUrl.href)) as FaultModule;
            console.log(`PASS ${name}: ${await fault.runFault()}`);
        } catch (error) {
            console.error(`FAIL ${name}:`, error);
            process.exitCode = 1;
        }
    }
}

runFaults(process.argv.slice(2)).catch(exitWithError);
