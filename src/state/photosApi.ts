import type {Photo} from '../domain/concert';
import {storePhoto, sweepPhotos} from '../storage/photos';
import {api, run, type EndpointContext} from './api';

export type PickedPhotos =
  {status: 'picked'; photos: Photo[]; failedCount: number} | {status: 'denied'};

async function pickPhotos(
  {diary, services}: EndpointContext,
  limit: number,
): Promise<PickedPhotos> {
  const pick = await services.photoPicker.pick(limit);
  if (pick.status === 'denied') {
    return pick;
  }
  const photos: Photo[] = [];
  // One at a time, since a decoded photo can take 200 MB. Some Android pickers ignore the limit.
  for (const uri of pick.uris.slice(0, limit)) {
    try {
      photos.push(await storePhoto(diary, uri));
    } catch {
      // Counted below: one unreadable photo should not cost the others.
    }
  }
  return {
    status: 'picked',
    photos,
    failedCount: pick.uris.length - photos.length,
  };
}

const photosApi = api.injectEndpoints({
  endpoints: build => ({
    pickPhotos: build.mutation<PickedPhotos, number>({
      queryFn: run(pickPhotos),
    }),
    sweepPhotos: build.mutation<void, string[]>({
      queryFn: run(({diary}, ids) => sweepPhotos(diary, ids)),
    }),
  }),
});

export const {usePickPhotosMutation, useSweepPhotosMutation} = photosApi;
