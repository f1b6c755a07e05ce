import {use, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {CardPhoto} from '../../domain/sharing/content';
import {HOUSE_LIGHTS, stageLightsFor} from '../../theme/colors';
import {StageArt} from '../../ui/StageArt';
import {CroppedPhoto} from './CroppedPhoto';
import {CARD, placed, StageContext, type Frame} from './stage';

interface Props {
  photo: CardPhoto | undefined;
  frame?: Frame;
  radius?: number;
  degrees?: number;
  /** The white edge of a print. */
  hasBorder?: boolean;
  /** The name that picks the stage lighting, which shows where there is no photo or its file is gone. */
  litFor?: string;
}

export function PhotoWindow({
  photo,
  frame = CARD,
  radius = 0,
  degrees = 0,
  hasBorder = false,
  litFor,
}: Props): ReactNode {
  const {scale} = use(StageContext);
  return (
    <View
      style={[
        styles.window,
        placed(frame, scale),
        {borderRadius: radius * scale, transform: [{rotate: `${degrees}deg`}]},
      ]}>
      <StageArt lights={litFor ? stageLightsFor(litFor) : HOUSE_LIGHTS} />
      {photo && (
        <CroppedPhoto
          key={photo.id}
          photo={photo}
          frame={{width: frame.width * scale, height: frame.height * scale}}
        />
      )}
      {hasBorder && (
        <View
          style={[
            StyleSheet.absoluteFill,
            styles.border,
            {borderWidth: 6 * scale},
          ]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  window: {overflow: 'hidden'},
  border: {borderColor: '#FFFDF8', pointerEvents: 'none'},
});
