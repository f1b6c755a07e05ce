import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Tone} from '../../../theme/colors';
import {space} from '../../../theme/metrics';
import {AppText} from '../../../ui/AppText';
import {Card} from '../../../ui/Card';
import {Icon, type IconName} from '../../../ui/Icon';

export interface Status {
  icon: IconName;
  tone: Tone;
  title: string;
  detail: string;
}

/** Heads a page with how things stand. */
export function StatusCard({
  icon,
  tone,
  title,
  detail,
  children,
}: Status & {children?: ReactNode}): ReactNode {
  return (
    <Card style={styles.card}>
      <View style={styles.line}>
        <Icon name={icon} size={36} tone={tone} />
        <View style={styles.words}>
          <AppText role="heading" variant="barTitle">
            {title}
          </AppText>
          <AppText variant="secondary" tone="secondary">
            {detail}
          </AppText>
        </View>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: space.md},
  line: {flexDirection: 'row', alignItems: 'center', gap: space.card},
  words: {flex: 1, gap: 2},
});
