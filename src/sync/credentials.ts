import {z} from 'zod';

// Apart from Membership, which every launch loads, so that zod loads only on a device that syncs.
export const credentialsSchema = z.object({
  recoveryCode: z.string(),
  token: z.string(),
});
export type Credentials = z.infer<typeof credentialsSchema>;
