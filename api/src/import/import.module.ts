import { Module } from '@nestjs/common';

import { AlertModule } from '../alert/alert.module';
import { ContentModule } from '../content/content.module';
import { DirectoryImportService } from './directoryImport.service';
import { ImportController } from './import.controller';
import { ImportService } from './import.service';

@Module({
    imports: [AlertModule, ContentModule],
    controllers: [ImportController],
    providers: [DirectoryImportService, ImportService],
})
export class ImportModule {}
