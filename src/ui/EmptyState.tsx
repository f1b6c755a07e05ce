import type {ReactElement, ReactNode} from 'react';
import {ScrollView, View} from 'react-native';
import {space} from '../theme/metrics';
import {themedStyles} from '../theme/useTheme';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';

interface Props {
  /** An icon's name, or artwork. */
  picture: IconName | ReactElement;
  title: string;
  message?: string;
  /** The next steps, as buttons. */
  children?: ReactNode;
}

export function EmptyState({
  picture,
  title,
  message,
  children,
}: Props): ReactNode {
  const styles = useStyles();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.page}>
      {typeof picture === 'string' ? (
        <View style={styles.circle}>
          <Icon name={picture} size={38} tone="accent" />
        </View>
      ) : (
        picture
      )}
      <AppText role="heading" variant="sheetTitle" style={styles.title}>
        {title}
      </AppText>
      <AppText tone="secondary" style={styles.message}>
        {message}
      </AppText>
      <View style={styles.actions}>{children}</View>
    </ScrollView>
  );
}

const useStyles = themedStyles(colors => ({
  page: {flexGrow: 1, justifyContent: 'center', padding: space.gutter},
  circle: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    width: 84,
    height: 84,
    borderRadius: 42,
    backgroundColor: colors.selectedFill,
  },
  title: {marginTop: space.group, textAlign: 'center'},
  message: {marginTop: space.sm, textAlign: 'center'},
  actions: {gap: space.md, marginTop: space.group},
}));
