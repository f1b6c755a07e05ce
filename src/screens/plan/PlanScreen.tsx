import type {ReactNode} from 'react';
import {Screen} from '../../ui/Screen';
import {TabHeader} from '../../ui/TabHeader';

export function PlanScreen(): ReactNode {
  return (
    <Screen>
      <TabHeader title="Plan" />
    </Screen>
  );
}
