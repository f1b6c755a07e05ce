import {Mutex} from 'async-mutex';
import {debounce, noop} from 'es-toolkit/function';
import {PlanApplier} from '../../reminders/PlanApplier';
import {readReminderPlan, remindersApi} from '../remindersApi';
import type {BackgroundTask} from './BackgroundTask';

/** The database takes one call at a time, and after a launch or a save the screen's own queries should go first. */
const DELAY_MS = 400;

/** Keeps notifications, live status and widgets in step with the diary, the settings and the clock. */
export const keepRemindersCurrent: BackgroundTask = ({
  diary,
  services: {clock, lifecycle, reminders},
  store,
}) => {
  const applier = new PlanApplier(reminders);
  const turn = new Mutex();

  const applyPlan = async (): Promise<{needsPermission: boolean}> => {
    const access = await reminders.permission.read();
    store.dispatch(
      remindersApi.util.updateQueryData(
        'getNotificationAccess',
        undefined,
        () => access,
      ),
    );
    const plan = await readReminderPlan(diary);
    await applier.apply(plan, access);
    return {
      needsPermission:
        access.permission === 'unasked' && plan.notifications.length > 0,
    };
  };
  const refresh = async (): Promise<void> => {
    const {needsPermission} = await turn.runExclusive(applyPlan);
    if (needsPermission) {
      // Between turns, so that a prompt left unanswered holds nothing up.
      await reminders.permission.request();
      await turn.runExclusive(applyPlan);
    }
  };
  // A run that fails is made up for at the clock's next tick.
  const refreshSoon = debounce(() => refresh().catch(noop), DELAY_MS);

  refreshSoon();
  return [
    refreshSoon.cancel,
    diary.onChange(refreshSoon),
    diary.onSettingsChange(refreshSoon),
    clock.onTick(refreshSoon),
    lifecycle.onForeground(() => {
      applier.renewLiveActivity();
      refreshSoon();
    }),
  ];
};
