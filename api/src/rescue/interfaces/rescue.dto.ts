import { rescueSearchRequestSchema, rescueSearchResponseSchema } from '@waypost/common';
import { createZodDto } from 'nestjs-zod';

export class RescueSearchDto extends createZodDto(rescueSearchRequestSchema) {}
export class RescueResultDto extends createZodDto(rescueSearchResponseSchema) {}
