import {z} from 'zod';

const otherAppSchema = z.object({
  name: z.string().min(1),
  description: z.string().optional(),
  url: z.string().startsWith('https://'),
});
export type OtherApp = z.infer<typeof otherAppSchema>;

/** Reads the build's JSON list. A mistake in it throws, so that it shows when the build is first tried. */
export function parseOtherApps(configured: string | undefined): OtherApp[] {
  try {
    return z
      .array(otherAppSchema)
      .parse(JSON.parse(configured?.trim() || '[]'));
  } catch (error) {
    throw new Error(
      `EXPO_PUBLIC_OTHER_APPS must be a JSON list of {name, description, url}, with https addresses. ${error}`,
    );
  }
}
