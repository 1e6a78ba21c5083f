import { importCommitQuerySchema, importPreviewSchema, importQuerySchema } from '@waypost/common';
import { createZodDto } from 'nestjs-zod';

export class ImportQueryDto extends createZodDto(importQuerySchema) {}
export class ImportCommitQueryDto extends createZodDto(importCommitQuerySchema) {}
export class ImportPreviewDto extends createZodDto(importPreviewSchema) {}
