import { feedHealthListSchema, feedHealthSchema } from '@waypost/common';
import { createZodDto } from 'nestjs-zod';

export class FeedHealthDto extends createZodDto(feedHealthSchema) {}
export class FeedHealthListDto extends createZodDto(feedHealthListSchema) {}
export class FeedParametersDto extends createZodDto(feedHealthSchema.pick({ name: true })) {}
