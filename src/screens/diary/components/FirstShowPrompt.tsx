import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {HOUSE_LIGHTS} from '../../../theme/colors';
import {radius} from '../../../theme/metrics';
import {Button} from '../../../ui/Button';
import {EmptyState} from '../../../ui/EmptyState';
import {StageArt} from '../../../ui/StageArt';

interface Props {
  onAdd(): void;
  onImport(): void;
}

export function FirstShowPrompt({onAdd, onImport}: Props): ReactNode {
  return (
    <EmptyState
      picture={
        <View style={styles.stage}>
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
});
