import {
    alertsResponseSchema,
    dateTimeSchema,
    idSchema,
    languageSchema,
    managedAlertListSchema,
    managedAlertSchema,
    publishAlertRequestSchema,
    updateAlertRequestSchema,
    withdrawAlertRequestSchema,
} from '@waypost/common';
import { createZodDto } from 'nestjs-zod';
import { z } from 'zod';

const alertsQuerySchema = z.object({
    since: z.union([dateTimeSchema, z.literal('')], 'must be an ISO 8601 datetime').optional(),
    lang: languageSchema.default('en'),
});

export class AlertsQueryDto extends createZodDto(alertsQuerySchema) {}
export class AlertsResponseDto extends createZodDto(alertsResponseSchema) {}
export class AlertParametersDto extends createZodDto(z.object({ id: idSchema })) {}
export class ManagedAlertDto extends createZodDto(managedAlertSchema) {}
export class ManagedAlertListDto extends createZodDto(managedAlertListSchema) {}
export class PublishAlertDto extends createZodDto(publishAlertRequestSchema) {}
export class UpdateAlertDto extends createZodDto(updateAlertRequestSchema) {}
export class WithdrawAlertDto extends createZodDto(withdrawAlertRequestSchema) {}
