import {useEffect, type ReactNode} from 'react';
import {AccessibilityInfo, View} from 'react-native';
import {radius, space} from '../theme/metrics';
import {themedStyles} from '../theme/useTheme';
import {AppText} from './AppText';
import {Icon} from './Icon';

interface Props {
  /** Without a message nothing is shown. */
  message: string | null | undefined;
  tone?: 'warning' | 'accent';
  /** The next step, as a button. */
  children?: ReactNode;
}

export function Notice({
  message,
  tone = 'warning',
  children,
}: Props): ReactNode {
  const styles = useStyles();

  useEffect(() => {
    if (message) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);

  if (!message) {
    return null;
  }
  return (
    <View style={[styles.notice, styles[tone]]}>
      <View style={styles.line}>
        <Icon
          name={
            tone === 'warning' ? 'alert-circle-outline' : 'information-outline'
          }
          size={20}
          tone={tone}
        />
        <AppText role="alert" variant="secondary" style={styles.message}>
          {message}
        </AppText>
      </View>
      {children}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  notice: {
    gap: space.xs,
    padding: space.md,
    borderRadius: radius.card,
    borderWidth: 1,
  },
  warning: {borderColor: colors.warning, backgroundColor: colors.card},
  accent: {
    borderColor: colors.selectedBorder,
    backgroundColor: colors.selectedFill,
  },
  line: {flexDirection: 'row', gap: space.sm},
  message: {flex: 1},
}));
