import {TRIAL_DAYS, trialDaysLeft} from '../../../domain/access';
import {clockTimeOf, dayOf} from '../../../domain/dates';
import type {Formatter} from '../../../domain/format';
import type {Settings} from '../../../domain/settings';

/** Where the user stands with the trial and the subscription, in words. */
export function describePass(
  settings: Settings,
  now: Date,
  format: Formatter,
): {title: string; detail: string} {
  if (settings.isSubscriber) {
    return {title: 'All Access', detail: 'All unlocked. Thank you.'};
  }
  const trialEnd = settings.trialEndsAt ? new Date(settings.trialEndsAt) : null;
  const daysLeft = trialDaysLeft(now, settings);
  if (trialEnd && daysLeft > 0) {
    return {
      title: `${format.count(daysLeft, 'day')} left`,
      detail: `Your free trial ends on ${format.date(dayOf(trialEnd))} at ${format.time(clockTimeOf(trialEnd))}.`,
    };
  }

  const title = 'Free diary';
  if (settings.hasSubscribed) {
    return {title, detail: 'Your subscription has ended.'};
  }
  return {
    title,
    detail: trialEnd
      ? `Your trial ended on ${format.date(dayOf(trialEnd))}.`
      : `Try All Access free for ${TRIAL_DAYS} days.`,
  };
}
