import type {ConcertType} from '../../../domain/concert';
import type {IconName} from '../../../ui/Icon';

export const TYPE_ICONS: Record<ConcertType, IconName> = {
  concert: 'music-note',
  festivalSet: 'tent',
  screening: 'filmstrip',
};
