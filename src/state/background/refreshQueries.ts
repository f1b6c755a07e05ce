import {RECORD_KINDS} from '../../domain/records';
import {api} from '../api';
import type {BackgroundTask} from './BackgroundTask';
import {onNewDay} from './onNewDay';

/** Reloads what is on screen when its records change, and at midnight, when upcoming shows become attended. */
export const refreshQueries: BackgroundTask = ({diary, store}) => [
  diary.onChange(kinds => store.dispatch(api.util.invalidateTags(kinds))),
  onNewDay(diary, () =>
    store.dispatch(api.util.invalidateTags([...RECORD_KINDS])),
  ),
];
