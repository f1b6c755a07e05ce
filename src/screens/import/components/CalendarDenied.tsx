import type {ReactNode} from 'react';
import {useServices} from '../../../services/ServicesContext';
import {BarHeader} from '../../../ui/BarHeader';
import {Button} from '../../../ui/Button';
import {EmptyState} from '../../../ui/EmptyState';
import {Screen} from '../../../ui/Screen';
import {useAddConcert} from '../../diary/useAddConcert';

export function CalendarDenied({onRetry}: {onRetry(): void}): ReactNode {
  const {links} = useServices();
  const addConcert = useAddConcert();
  return (
    <Screen>
      <BarHeader title="Calendar scan" />
      <EmptyState
        picture="calendar-lock"
        title="Calendar access is off"
        message="Loud Years isn’t allowed to read your calendar, so it can’t look for your shows. Allow full access in system settings, then come back.">
        <Button
          label="Open system settings"
          onPress={links.openSystemSettings}
        />
        <Button
          kind="secondary"
          label="Add a show by hand"
          onPress={addConcert}
        />
        <Button kind="plain" label="Try again" onPress={onRetry} />
      </EmptyState>
    </Screen>
  );
}
