import {noop} from 'es-toolkit/function';
import {useEffect, useEffectEvent, useState, type ReactNode} from 'react';
import {Platform, Pressable, ScrollView, View} from 'react-native';
import {KeyboardAvoidingView} from 'react-native-keyboard-controller';
import Modal from 'react-native-modal';
import {useReducedMotion} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {radius, space} from '../theme/metrics';
import {TIGHT_SCALE} from '../theme/typography';
import {themedStyles} from '../theme/useTheme';
import {AppText} from './AppText';
import {IsPinned} from './IsPinned';
import {notePresented} from './presentedSheets';
import {RoundButton} from './RoundButton';

export interface SheetProps {
  isOpen: boolean;
  title: string;
  onDismiss(): void;
  /** Called once it has slid away. iOS cannot present another sheet or picker before then. */
  onHidden?(): void;
  /** A link or a notification closes any other sheet, but waits for the user to close this one. */
  takesTyping?: boolean;
  children: ReactNode;
}

export function Sheet({
  isOpen,
  title,
  onDismiss,
  onHidden = noop,
  takesTyping = false,
  children,
}: SheetProps): ReactNode {
  const styles = useStyles();
  const {top, bottom} = useSafeAreaInsets();
  // The library reads a duration of 0 as its default.
  const duration = useReducedMotion() ? 1 : 220;

  // Outlasts `isOpen` by the time that the sheet takes to slide away.
  const [isPresented, setIsPresented] = useState(false);
  if (isOpen && !isPresented) {
    setIsPresented(true);
  }
  const giveWay = useEffectEvent((): void => {
    if (isOpen && !takesTyping) {
      onDismiss();
    }
  });
  useEffect(
    () => (isPresented ? notePresented(() => giveWay()) : undefined),
    [isPresented],
  );
  const handleHidden = (): void => {
    setIsPresented(false);
    onHidden();
  };

  return (
    <Modal
      aria-label={title}
      isVisible={isOpen}
      // The library's own backdrop is a control with no name for a screen reader.
      customBackdrop={
        <Pressable
          role="button"
          aria-label="Close sheet"
          onPress={() => onDismiss()}
          style={styles.backdrop}
        />
      }
      onBackButtonPress={onDismiss}
      // The library says that it has hidden while iOS is still presenting it. Only the system's event is late enough.
      {...(Platform.OS === 'ios'
        ? {onDismiss: handleHidden}
        : {onModalHide: handleHidden})}
      animationInTiming={duration}
      animationOutTiming={duration}
      backdropTransitionInTiming={duration}
      backdropTransitionOutTiming={duration}
      backdropOpacity={0.6}
      style={styles.modal}>
      <KeyboardAvoidingView
        behavior="padding"
        pointerEvents="box-none"
        style={[styles.holder, {paddingTop: top + space.md}]}>
        <View style={styles.sheet} onAccessibilityEscape={onDismiss}>
          <View style={styles.handle} />
          <View style={styles.header}>
            <AppText
              role="heading"
              variant="sheetTitle"
              maxFontSizeMultiplier={TIGHT_SCALE}
              numberOfLines={3}
              style={styles.title}>
              {title}
            </AppText>
            <RoundButton icon="close" label="Dismiss" onPress={onDismiss} />
          </View>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[
              styles.content,
              {paddingBottom: bottom + space.gutter},
            ]}>
            {/* A sheet has the whole screen, even when a pinned bar opens it. */}
            <IsPinned value={false}>{children}</IsPinned>
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = themedStyles(colors => ({
  modal: {margin: 0},
  backdrop: {flex: 1, backgroundColor: colors.backdrop},
  holder: {flex: 1, justifyContent: 'flex-end'},
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.page,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginTop: space.md,
    borderRadius: 2,
    backgroundColor: colors.border,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.gutter,
    paddingVertical: space.md,
  },
  title: {flex: 1},
  content: {gap: space.md, paddingHorizontal: space.gutter},
}));
