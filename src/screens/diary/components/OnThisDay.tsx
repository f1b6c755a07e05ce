import type {ReactNode} from 'react';

export function OnThisDay(): ReactNode {
  return null;
}
