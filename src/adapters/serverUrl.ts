/** The address that the build was given. A release takes only https, since every call carries the token. */
export function serverUrlFrom(
  configured: string | undefined,
  isRelease: boolean,
): string | null {
  const url = configured?.trim().replace(/\/+$/, '') ?? '';
  return (isRelease ? /^https:\/\/./i : /^https?:\/\/./i).test(url)
    ? url
    : null;
}
