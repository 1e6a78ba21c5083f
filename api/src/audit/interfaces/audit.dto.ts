import { auditPageSchema, auditSearchRequestSchema } from '@waypost/common';
import { createZodDto } from 'nestjs-zod';

export class AuditSearchDto extends createZodDto(auditSearchRequestSchema) {}
export class AuditPageDto extends createZodDto(auditPageSchema) {}
