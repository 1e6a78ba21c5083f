import { z } from 'zod';

export const PROBLEM_CONTENT_TYPE = 'application/problem+json';
export const PROBLEM_TYPE_PREFIX = 'urn:waypost:problem:';

/**
 * An RFC 9457 error response of the Waypost API. The `type` prefix distinguishes it from the
 * response of a proxy or a captive portal.
 */
export const problemSchema = z.object({
    type: z.string().startsWith(PROBLEM_TYPE_PREFIX),
    title: z.string(),
    status: z.number().int(),
    detail: z.string(),
    errors: z.array(z.object({ path: z.string(), message: z.string() })).optional(),
});
export type Problem = z.infer<typeof problemSchema>;
