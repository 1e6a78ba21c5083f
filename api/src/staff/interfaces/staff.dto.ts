import {
    createAccountRequestSchema,
    staffAccountListSchema,
    staffAccountSchema,
    staffEnrolmentSchema,
    updateAccountRequestSchema,
} from '@waypost/common';
import { createZodDto } from 'nestjs-zod';

export class StaffAccountDto extends createZodDto(staffAccountSchema) {}
export class StaffAccountListDto extends createZodDto(staffAccountListSchema) {}
export class StaffEnrolmentDto extends createZodDto(staffEnrolmentSchema) {}
export class AccountParametersDto extends createZodDto(staffAccountSchema.pick({ id: true })) {}
export class CreateAccountDto extends createZodDto(createAccountRequestSchema) {}
export class UpdateAccountDto extends createZodDto(updateAccountRequestSchema) {}
