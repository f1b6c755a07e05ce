import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {space} from '../theme/metrics';
import {AppText} from './AppText';
import {Card} from './Card';
import {Touchable} from './Touchable';

interface Props {
  title: string;
  /** A link at the end of the title's line. `spoken` gives it its context: "Edit setlist" for "Edit". */
  action?: {label: string; spoken: string; onPress(): void};
  children: ReactNode;
}

export function SectionCard({title, action, children}: Props): ReactNode {
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <AppText role="heading" variant="heading" style={styles.title}>
          {title}
        </AppText>
        {action && (
          <Touchable
            aria-label={action.spoken}
            onPress={() => action.onPress()}
            style={styles.action}>
            <AppText variant="label" tone="accent">
              {action.label}
            </AppText>
          </Touchable>
        )}
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: space.md},
  header: {flexDirection: 'row', alignItems: 'center', gap: space.sm},
  title: {flex: 1},
  action: {
    alignItems: 'flex-end',
    justifyContent: 'center',
    marginVertical: -space.md,
  },
});
