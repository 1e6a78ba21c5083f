import { z } from 'zod';

export const feedsConfigSchema = z.object({});
export type FeedsConfig = z.infer<typeof feedsConfigSchema>;
