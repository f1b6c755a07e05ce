import {Refusal} from '../domain/Refusal';
import type {EndpointContext} from './api';

/** `everywhere` takes the cloud copy too. */
export type Reach = 'device' | 'everywhere';

export async function deleteAllData(
  {diary, services, sync}: EndpointContext,
  reach: Reach,
): Promise<void> {
  if (reach === 'everywhere') {
    // First, because it needs the keys. If it is refused, nothing has been deleted.
    await sync.eraseCloudCopy();
  }
  try {
    await sync.leave();
    await services.photoFiles.removeAll();
    await services.transferFiles.clearCache();
    // Last, so that the diary looks empty only once everything else has gone.
    await diary.erase();
  } catch {
    throw new Refusal(
      'unavailable',
      'Not everything could be deleted. Please try again.',
    );
  }
}
