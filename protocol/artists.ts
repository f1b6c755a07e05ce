import {z} from 'zod';

export const MAX_ARTIST_MATCHES = 10;

export const artistQuerySchema = z.object({
  q: z
    .string()
    .trim()
    .min(2, 'Give at least 2 characters.')
    .max(200, 'Give 200 characters at most.')
    .regex(/^\P{Cc}*$/u, 'Control characters are not allowed.'),
});
export type ArtistQuery = z.infer<typeof artistQuerySchema>;

export const artistMatchesSchema = z.array(
  z.object({id: z.string(), name: z.string(), imageUrl: z.string().nullable()}),
);
export type ArtistMatch = z.infer<typeof artistMatchesSchema>[number];
