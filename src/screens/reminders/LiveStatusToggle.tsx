import type {ReactNode} from 'react';
import type {Concert} from '../../domain/concert';

export function LiveStatusToggle(_: {concert: Concert}): ReactNode {
  return null;
}
