import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {CardPhoto} from '../../../domain/sharing/content';
import {dragged, zoomed, type Crop} from '../../../domain/sharing/crop';
import {space} from '../../../theme/metrics';
import {AppText} from '../../../ui/AppText';
import {Chip} from '../../../ui/Chip';
import type {IconName} from '../../../ui/Icon';
import {RoundButton} from '../../../ui/RoundButton';

interface Props {
  photo: CardPhoto;
  onCrop(photo: CardPhoto): void;
  onDone(): void;
}

const ZOOM_STEP = 1.25;
const STEPS_ACROSS = {width: 8, height: 8};

const MOVES: {label: string; icon: IconName; apply(crop: Crop): Crop}[] = [
  {
    label: 'Zoom in',
    icon: 'magnify-plus-outline',
    apply: crop => zoomed(crop, ZOOM_STEP),
  },
  {
    label: 'Zoom out',
    icon: 'magnify-minus-outline',
    apply: crop => zoomed(crop, 1 / ZOOM_STEP),
  },
  {
    label: 'Move left',
    icon: 'arrow-left',
    apply: crop => dragged(crop, -1, 0, STEPS_ACROSS),
  },
  {
    label: 'Move right',
    icon: 'arrow-right',
    apply: crop => dragged(crop, 1, 0, STEPS_ACROSS),
  },
  {
    label: 'Move up',
    icon: 'arrow-up',
    apply: crop => dragged(crop, 0, -1, STEPS_ACROSS),
  },
  {
    label: 'Move down',
    icon: 'arrow-down',
    apply: crop => dragged(crop, 0, 1, STEPS_ACROSS),
  },
];

/** What dragging and pinching do, as buttons. */
export function CropButtons({photo, onCrop, onDone}: Props): ReactNode {
  return (
    <>
      <View style={styles.row}>
        <AppText variant="caption" tone="secondary" style={styles.hint}>
          Drag or pinch the photo
        </AppText>
        <Chip
          isSelected
          icon="check"
          label="Done"
          aria-label="Done adjusting"
          onPress={onDone}
        />
      </View>
      <View style={styles.row}>
        {MOVES.map(({label, icon, apply}) => (
          <RoundButton
            key={label}
            icon={icon}
            label={label}
            onPress={() => onCrop({...photo, crop: apply(photo.crop)})}
          />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  hint: {flex: 1, marginRight: space.sm},
});
