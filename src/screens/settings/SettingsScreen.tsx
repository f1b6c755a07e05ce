import type {ReactNode} from 'react';
import {Screen} from '../../ui/Screen';
import {TabHeader} from '../../ui/TabHeader';

export function SettingsScreen(): ReactNode {
  return (
    <Screen>
      <TabHeader title="Settings" />
    </Screen>
  );
}
