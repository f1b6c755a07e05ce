import {uniqBy} from 'es-toolkit/array';
import {memo, type ComponentType, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {CardId} from '../domain/sharing/catalogue';
import type {CardContent} from '../domain/sharing/content';
import {useFormat} from '../ui/useFormat';
import {DESIGNS} from './designs';
import {
  CARD,
  StageContext,
  type CardProps,
  type Privacy,
  type Stage,
} from './kit/stage';

interface Props extends Privacy, Omit<Stage, 'scale'> {
  content: CardContent;
  /** In points. */
  width: number;
}

/** Draws any card at any size. The gallery, the editor and the export all use it. */
export const CardPicture = memo(function Picture({
  content: {id, facts, photos},
  width,
  hidesPrices,
  hidesNames,
  ...stage
}: Props): ReactNode {
  const format = useFormat();
  const Design = DESIGNS[id]() as ComponentType<CardProps<CardId>>;
  const scale = width / CARD.width;
  const shown = photos?.chosen
    ? uniqBy([photos.chosen, ...photos.choices], photo => photo.id)
    : [];
  return (
    <StageContext value={{...stage, scale}}>
      <View style={[styles.card, {width, height: CARD.height * scale}]}>
        {facts && (
          <Design
            facts={facts}
            photos={shown}
            format={format}
            hidesPrices={hidesPrices}
            hidesNames={hidesNames}
          />
        )}
      </View>
    </StageContext>
  );
});

const styles = StyleSheet.create({card: {overflow: 'hidden'}});
