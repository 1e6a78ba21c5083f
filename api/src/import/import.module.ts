import { Module } from '@nestjs/common';

import { ContentModule } from '../content/content.module';
import { DirectoryImportService } from './directoryImport.service';
import { ImportController } from './import.controller';
import { ImportService } from './import.service';

@Module({
    imports: [ContentModule],
    controllers: [ImportController],
    providers: [DirectoryImportService, ImportService],
})
export class ImportModule {}
