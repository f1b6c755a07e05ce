import type {ReactNode} from 'react';
import {Screen} from '../../ui/Screen';
import {TabHeader} from '../../ui/TabHeader';

export function ShareScreen(): ReactNode {
  return (
    <Screen>
      <TabHeader title="Share" />
    </Screen>
  );
}
