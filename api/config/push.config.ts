import { z } from 'zod';

export const pushConfigSchema = z.object({});
export type PushConfig = z.infer<typeof pushConfigSchema>;
