import Share from 'react-native-share';

/** `uri` is a `file://` address in the cache folder, the only one that Android will serve. Cancelling is no error. */
export async function openShareSheet(
  uri: string,
  mimeType: string,
): Promise<'shared' | 'cancelled'> {
  const {dismissedAction} = await Share.open({
    url: uri,
    type: mimeType,
    failOnCancel: false,
  });
  return dismissedAction ? 'cancelled' : 'shared';
}
