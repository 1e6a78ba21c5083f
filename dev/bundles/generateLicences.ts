// Rewrites the app's licence list. Run `npm run assets:generate` after changing
// the app's dependencies.
import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { exitWithError } from '@waypost/api/cli/exitWithError';
import { format, resolveConfig } from 'prettier';

import { dependencies } from '../../app/package.json';
import { APP_DIRECTORY } from '../runExpo';
import { exportBundles } from './exportBundles';

const ROOT_DIRECTORY = path.dirname(APP_DIRECTORY);
const OUTPUT_PATH = path.join(APP_DIRECTORY, 'src/components/Privacy/licences.json');
const PACKAGE_DIRECTORY_PATTERN = /^.*node_modules\/(@[^/]+\/)?[^/]+/;

interface PackageLicence {
    name: string;
    /** Null when package.json names none. */
    licence: string | null;
    text: string;
}

/** Joins the lines of each paragraph, so that the text reflows on a phone. */
function unwrapText(text: string): string {
    return text
        .trim()
        .split(/\n\s*\n/)
        .map((paragraph) => paragraph.replace(/\s+/g, ' ').trim())
        .join('\n\n');
}

function readLicence(directory: string): PackageLicence {
    const { name, license } = JSON.parse(
        readFileSync(path.join(directory, 'package.json'), 'utf8'),
    );
    const text = readdirSync(directory)
        .filter((fileName) => /^(licen[cs]e|notice)/i.test(fileName))
        .map((fileName) => unwrapText(readFileSync(path.join(directory, fileName), 'utf8')))
        .join('\n\n');
    return {
        name,
        licence: license ?? null,
        text: text || `${name} is licensed under ${license}.`,
    };
}

/** The packages in the JavaScript bundles, and the direct ones, which add fonts and native code. */
async function listPackageDirectories(): Promise<string[]> {
    const bundledDirectories = (await exportBundles())
        .flatMap(({ sourcePaths }) => sourcePaths)
        .flatMap((sourcePath) => PACKAGE_DIRECTORY_PATTERN.exec(sourcePath)?.[0] ?? []);
    const directDirectories = Object.keys(dependencies)
        .filter((name) => !name.startsWith('@waypost/'))
        .flatMap((name) => [`node_modules/${name}`, `app/node_modules/${name}`]);
    return [...new Set([...bundledDirectories, ...directDirectories])]
        .map((directory) => path.join(ROOT_DIRECTORY, directory))
        .filter((directory) => existsSync(directory));
}

async function generateLicences(): Promise<void> {
    const licencesByName = new Map(
        (await listPackageDirectories()).map(readLicence).map((item) => [item.name, item]),
    );
    const licences = [...licencesByName.values()].sort((first, second) =>
        first.name.localeCompare(second.name),
    );
    const texts = [...new Set(licences.map(({ text }) => text))];
    const packages = licences.map(({ text, ...item }) => ({
        ...item,
        textIndex: texts.indexOf(text),
    }));
    const options = { ...(await resolveConfig(OUTPUT_PATH)), filepath: OUTPUT_PATH };
    writeFileSync(OUTPUT_PATH, await format(JSON.stringify({ packages, texts }), options));
    console.log(`Wrote the licences of ${packages.length} packages to ${OUTPUT_PATH}`);
}

generateLicences().catch(exitWithError);
