import type {ReactNode} from 'react';
import type {ScreenProps} from '../../navigation/routes';
import {CardEditor} from './components/CardEditor';

export function CardEditorScreen({
  route,
}: ScreenProps<'CardEditor'>): ReactNode {
  return <CardEditor opensOn={route.params} />;
}
