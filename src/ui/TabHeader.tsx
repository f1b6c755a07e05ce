import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {HEADER_HEIGHT, space} from '../theme/metrics';
import {AppText} from './AppText';

/** A tab's large title, with its round buttons as children. */
export function TabHeader({
  title,
  children,
}: {
  title: string;
  children?: ReactNode;
}): ReactNode {
  return (
    <View style={styles.header}>
      <AppText
        role="heading"
        variant="tabTitle"
        numberOfLines={1}
        style={styles.title}>
        {title}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: HEADER_HEIGHT,
    paddingHorizontal: space.gutter,
  },
  title: {flex: 1},
});
