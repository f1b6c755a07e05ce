import {z} from 'zod';

export const PHOTO_CONTENT_TYPE = 'application/octet-stream';

export const mediaListSchema = z.object({ids: z.array(z.string())});
export type MediaList = z.infer<typeof mediaListSchema>;
