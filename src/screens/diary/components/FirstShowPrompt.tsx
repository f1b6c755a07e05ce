import type {ReactNode} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {HOUSE_LIGHTS} from '../../../theme/colors';
import {radius} from '../../../theme/metrics';
import {Button} from '../../../ui/Button';
import {EmptyState} from '../../../ui/EmptyState';
import {StageArt} from '../../../ui/StageArt';

/** Below this height the artwork gives way, so that both buttons show. */
const SHORT_SCREEN = 700;

interface Props {
  onAdd(): void;
  onImport(): void;
}

export function FirstShowPrompt({onAdd, onImport}: Props): ReactNode {
  const {height} = useWindowDimensions();
  return (
    <EmptyState
      picture={
        <View style={[styles.stage, height < SHORT_SCREEN && styles.lowStage]}>
          <StageArt lights={HOUSE_LIGHTS} />
        </View>
      }
      title="Log your first show"
      message="Start with last night, or the one you’ll never forget. It all stays on this phone, with no account.">
      <Button icon="plus" label="Add a show" onPress={onAdd} />
      <Button
        kind="secondary"
        icon="tray-arrow-down"
        label="Import"
        onPress={onImport}
      />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  stage: {aspectRatio: 1.6, overflow: 'hidden', borderRadius: radius.sheet},
  lowStage: {aspectRatio: 3.2},
});
