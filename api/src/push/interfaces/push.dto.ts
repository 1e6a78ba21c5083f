import { audienceSchema, registerDeviceRequestSchema } from '@waypost/common';
import { createZodDto } from 'nestjs-zod';

export class RegisterDeviceDto extends createZodDto(registerDeviceRequestSchema) {}
export class AudienceDto extends createZodDto(audienceSchema) {}
