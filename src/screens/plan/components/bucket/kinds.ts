import type {BucketKind} from '../../../../domain/records';
import type {IconName} from '../../../../ui/Icon';

export const KIND_ICONS: Record<BucketKind, IconName> = {
  artist: 'microphone-variant',
  venue: 'map-marker',
  festival: 'tent',
};
