import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {CARD} from '../../../cards/kit/stage';
import {CARDS, type CardId} from '../../../domain/sharing/catalogue';
import {PALETTES, stageLightsFor} from '../../../theme/colors';
import {space} from '../../../theme/metrics';
import {AppText} from '../../../ui/AppText';
import {Icon} from '../../../ui/Icon';
import {StageArt} from '../../../ui/StageArt';

/** A dimmed stage that says what would fill the card. */
export function UnfilledCard({
  id,
  width,
}: {
  id: CardId;
  width: number;
}): ReactNode {
  return (
    <View style={{width, height: (width * CARD.height) / CARD.width}}>
      <StageArt lights={stageLightsFor(id)} />
      <View style={styles.words}>
        <Icon name="microphone-variant" size={30} tone="onButton" />
        <AppText variant="label" tone="onButton" style={styles.needs}>
          {CARDS[id].needs}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  words: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    padding: space.md,
    backgroundColor: `${PALETTES.dark.page}66`,
  },
  needs: {textAlign: 'center'},
});
