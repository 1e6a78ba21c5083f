import path from 'node:path';
import { parseArgs } from 'node:util';

import { DirectoryImportService } from '../import/directoryImport.service';
import { formatImportReport } from '../import/formatImportReport';
import { ImportModule } from '../import/import.module';
import { exitWithError } from './exitWithError';
import { runCommand } from './runCommand';

const USAGE = `Usage: npm run content:import -- <directory> [options]

Imports <directory>/<collection>/** in one transaction. The files replace their collection.

  --dry-run                 Print the changes without making them
  --merge                   Keep the items that the files lack
  --confirm-large-removal   Allow the removal of more than a fifth of a collection
  --overwrite-edits         Let the files undo editors' changes
  --help                    Print this text`;

async function importContent(): Promise<void> {
    const { values, positionals } = parseArgs({
        allowPositionals: true,
        options: {
            'dry-run': { type: 'boolean' },
            merge: { type: 'boolean' },
            'confirm-large-removal': { type: 'boolean' },
            'overwrite-edits': { type: 'boolean' },
            help: { type: 'boolean' },
        },
    });
    if (values.help) {
        console.log(USAGE);
        return;
    }
    const [directory] = positionals;
    if (!directory || positionals.length > 1) {
        throw new Error(USAGE);
    }
    // npm runs scripts in the repository's root; INIT_CWD is where the command was typed.
    const absoluteDirectory = path.resolve(process.env.INIT_CWD ?? '', directory);
    await runCommand([ImportModule], async (context) => {
        const result = await context
            .get(DirectoryImportService)
            .importDirectory(absoluteDirectory, {
                source: 'import',
                mode: values.merge ? 'merge' : 'replace',
                isDryRun: values['dry-run'],
                isLargeRemovalConfirmed: values['confirm-large-removal'],
                shouldOverwriteEdits: values['overwrite-edits'],
            });
        console.log(formatImportReport(result));
        if (values['dry-run']) {
            console.log('Dry run: nothing was changed.');
        }
    });
}

importContent().catch(exitWithError);
