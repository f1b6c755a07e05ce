import {useContext, useEffect, type ReactNode} from 'react';
import {
  AccessibilityInfo,
  ScrollView,
  useWindowDimensions,
  View,
} from 'react-native';
import {radius, space} from '../theme/metrics';
import {themedStyles} from '../theme/useTheme';
import {AppText} from './AppText';
import {Icon} from './Icon';
import {IsPinned} from './IsPinned';

interface Props {
  /** Without a message nothing is shown. */
  message: string | null | undefined;
  tone?: 'warning' | 'accent';
  /** The next step, as a button. */
  children?: ReactNode;
}

/** A pinned message that needs more of the screen's height than this scrolls. */
const LARGEST_PINNED_SHARE = 0.2;

export function Notice({
  message,
  tone = 'warning',
  children,
}: Props): ReactNode {
  const styles = useStyles();
  const isPinned = useContext(IsPinned);
  const {height} = useWindowDimensions();

  useEffect(() => {
    if (message) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);

  if (!message) {
    return null;
  }
  const line = (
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
  );
  return (
    <View style={[styles.notice, styles[tone]]}>
      {isPinned ? (
        <ScrollView
          tabIndex={0}
          persistentScrollbar
          alwaysBounceVertical={false}
          style={{maxHeight: height * LARGEST_PINNED_SHARE}}>
          {line}
        </ScrollView>
      ) : (
        line
      )}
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
