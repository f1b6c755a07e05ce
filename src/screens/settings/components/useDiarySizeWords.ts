import {joinKnown} from '../../../domain/words';
import {useGetDiarySizeQuery} from '../../../state/backupApi';
import {useFormat} from '../../../ui/useFormat';

/** "212 shows, 40 photos" */
export function useDiarySizeWords(): string {
  const format = useFormat();
  const {data} = useGetDiarySizeQuery();
  return data
    ? joinKnown(
        [
          format.count(data.showCount, 'show'),
          data.photoCount > 0 && format.count(data.photoCount, 'photo'),
        ],
        ', ',
      )
    : 'Your diary';
}
