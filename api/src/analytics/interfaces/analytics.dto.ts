import { countReportSchema, usageQuerySchema, usageSchema } from '@waypost/common';
import { createZodDto } from 'nestjs-zod';

export class CountReportDto extends createZodDto(countReportSchema) {}
export class UsageQueryDto extends createZodDto(usageQuerySchema) {}
export class UsageDto extends createZodDto(usageSchema) {}
