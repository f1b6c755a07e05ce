import {matchKey} from '../../domain/names';
import {tierOf} from '../../domain/venue';
import type {Projection} from './Projection';

export const artistProjection: Projection<'artist'> = {
  table: 'artists',
  row: ({name, externalId, imageUrl, markedGraduated}) =>
    name
      ? {
          name,
          nameKey: matchKey(name),
          externalId,
          imageUrl,
          markedGraduated: Boolean(markedGraduated),
        }
      : null,
};

export const companionProjection: Projection<'companion'> = {
  table: 'companions',
  row: ({name}) => (name ? {name, nameKey: matchKey(name)} : null),
};

export const venueProjection: Projection<'venue'> = {
  table: 'venues',
  row: ({name, city, country, place, capacity = null, pickedTier = null}) =>
    name
      ? {
          name,
          nameKey: matchKey(name),
          city,
          cityKey: city && matchKey(city),
          country,
          lat: place?.lat,
          lng: place?.lng,
          capacity,
          pickedTier,
          tier: tierOf({capacity, pickedTier}),
        }
      : null,
};
