import {useState, type ReactNode, type Ref} from 'react';
import {StyleSheet} from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {space} from '../../theme/metrics';
import {BarHeader} from '../BarHeader';
import {PinnedBar} from '../PinnedBar';
import {Screen} from '../Screen';

interface Props {
  title: string;
  /** The Save button, which rides above the keyboard. */
  footer: ReactNode;
  children: ReactNode;
  scrollRef?: Ref<KeyboardAwareScrollViewRef>;
}

/** Kept in view under the focused field, for its suggestions or its error. */
const ROOM_UNDER_FIELD = 80;

export function FormPage({
  title,
  footer,
  children,
  scrollRef,
}: Props): ReactNode {
  const {bottom} = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <Screen>
      <BarHeader title={title} leave="close" />
      <KeyboardAwareScrollView
        ref={scrollRef}
        bottomOffset={footerHeight - bottom + ROOM_UNDER_FIELD}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.fields}>
        {children}
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{opened: bottom}}>
        <PinnedBar
          hasEdge
          onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}>
          {footer}
        </PinnedBar>
      </KeyboardStickyView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fields: {
    gap: space.card,
    paddingHorizontal: space.gutter,
    paddingTop: space.xs,
    paddingBottom: space.group,
  },
});
