import {z} from 'zod';

export const joinRequestSchema = z.object({
  joinSecret: z.string().regex(/^[0-9a-f]{64}$/, 'Expected 64 hex digits.'),
});
export type JoinRequest = z.infer<typeof joinRequestSchema>;

export const tokenReplySchema = z.object({token: z.string().min(1)});
export type TokenReply = z.infer<typeof tokenReplySchema>;
