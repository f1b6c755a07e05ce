import type {ReactNode} from 'react';
import {View} from 'react-native';
import {space} from '../../../theme/metrics';
import {themedStyles} from '../../../theme/useTheme';
import {AppText} from '../../../ui/AppText';

export function RowGroup({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.group}>
      <View style={styles.header}>
        <AppText role="heading" variant="overline" tone="secondary">
          {title}
        </AppText>
      </View>
      {children}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  group: {gap: space.xs},
  header: {
    paddingVertical: space.sm,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
}));
