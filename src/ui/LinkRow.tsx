import type {ComponentProps, ReactNode} from 'react';
import {Icon} from './Icon';
import {ListRow} from './ListRow';

/** A row that leads to another screen. */
export function LinkRow(
  props: Omit<ComponentProps<typeof ListRow>, 'trailing'>,
): ReactNode {
  return (
    <ListRow
      {...props}
      trailing={<Icon name="chevron-right" tone="secondary" />}
    />
  );
}
