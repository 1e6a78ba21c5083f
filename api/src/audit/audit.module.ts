import { Module } from '@nestjs/common';

import { KeyModule } from '../key/key.module';
import { AuditController } from './audit.controller';
import { AuditSearchService } from './auditSearch.service';

/** Reads the audit log. `AuditService`, which writes it, is in `CoreModule`. */
@Module({ imports: [KeyModule], controllers: [AuditController], providers: [AuditSearchService] })
export class AuditModule {}
