import {
    createSessionRequestSchema,
    createSessionResponseSchema,
    MAX_POINTS_PER_UPLOAD,
    trackingPointSchema,
    updateSessionRequestSchema,
    uploadPointsRequestSchema,
    uploadPointsResponseSchema,
} from '@waypost/common';
import { createZodDto } from 'nestjs-zod';
import { z } from 'zod';

/** An invalid accuracy or altitude costs only that field, and an invalid point becomes null. */
const tolerantPointSchema = trackingPointSchema
    .extend({
        accuracyM: trackingPointSchema.shape.accuracyM.catch(undefined),
        altitudeM: trackingPointSchema.shape.altitudeM.catch(undefined),
    })
    .nullable()
    .catch(null);

export class UploadPointsDto extends createZodDto(
    uploadPointsRequestSchema.extend({
        // The length is checked first, so that an oversized array is not parsed.
        points: z.array(z.unknown()).max(MAX_POINTS_PER_UPLOAD).pipe(z.array(tolerantPointSchema)),
        batteryPercent: uploadPointsRequestSchema.shape.batteryPercent.catch(undefined),
    }),
) {}
/** What a client should send; `UploadPointsDto` accepts more. */
export class DocumentedUploadDto extends createZodDto(uploadPointsRequestSchema) {}
export class UploadResultDto extends createZodDto(uploadPointsResponseSchema) {}

export class CreateSessionDto extends createZodDto(
    createSessionRequestSchema.refine(
        ({ startedAt, expiresAt }) => Date.parse(expiresAt) > Date.parse(startedAt),
        { path: ['expiresAt'], error: 'must be after startedAt' },
    ),
) {}
export class CreatedSessionDto extends createZodDto(createSessionResponseSchema) {}
export class UpdateSessionDto extends createZodDto(updateSessionRequestSchema) {}
