import type {ReactNode} from 'react';
import {trialDaysLeft} from '../../domain/access';
import {dayOf} from '../../domain/dates';
import {useServices} from '../../services/ServicesContext';
import {useSettings} from '../../state/settingsApi';
import {AppText} from '../../ui/AppText';
import {useFormat} from '../../ui/useFormat';

export function TrialStanding(): ReactNode {
  const {clock} = useServices();
  const format = useFormat();
  const settings = useSettings();
  if (!settings.trialEndsAt) {
    return null;
  }
  const daysLeft = trialDaysLeft(clock.now(), settings);
  return (
    <AppText variant="strong">
      {daysLeft > 0
        ? `Your free trial has ${format.count(daysLeft, 'day')} left.`
        : `Your free trial ended on ${format.date(dayOf(new Date(settings.trialEndsAt)))}.`}
    </AppText>
  );
}
