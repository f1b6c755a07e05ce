import type {Unsubscribe} from '../../services/device';
import type {Diary} from '../../storage/Diary';

/** Calls back when the date changes, at midnight or on coming forward days later. */
export function onNewDay(diary: Diary, listener: () => void): Unsubscribe {
  let day = diary.today();
  return diary.services.clock.onTick(() => {
    if (diary.today() !== day) {
      day = diary.today();
      listener();
    }
  });
}
