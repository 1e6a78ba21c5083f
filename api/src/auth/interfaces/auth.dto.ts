import { changePasswordRequestSchema, loginRequestSchema } from '@waypost/common';
import { createZodDto } from 'nestjs-zod';

export class LoginDto extends createZodDto(loginRequestSchema) {}
export class ChangePasswordDto extends createZodDto(changePasswordRequestSchema) {}
