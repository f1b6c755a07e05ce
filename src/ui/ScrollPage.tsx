import type {ReactNode} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {space} from '../theme/metrics';
import {BarHeader} from './BarHeader';
import {PinnedBar} from './PinnedBar';
import {Screen} from './Screen';

interface Props {
  title: string;
  footer?: ReactNode;
  children: ReactNode;
}

export function ScrollPage({title, footer, children}: Props): ReactNode {
  const {bottom} = useSafeAreaInsets();
  return (
    <Screen>
      <BarHeader title={title} />
      {/* A page of plain text has nothing else by which a keyboard could scroll it. */}
      <ScrollView
        tabIndex={0}
        contentContainerStyle={[
          styles.content,
          !footer && {paddingBottom: bottom + space.gutter},
        ]}>
        {children}
      </ScrollView>
      {footer ? <PinnedBar hasEdge>{footer}</PinnedBar> : null}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {gap: space.card, padding: space.gutter, paddingTop: space.sm},
});
