import type {ReactNode} from 'react';
import type {CardPhoto} from '../../../domain/sharing/content';
import {dragged, zoomed, type Crop} from '../../../domain/sharing/crop';
import {ChipRow} from '../../../ui/ChipRow';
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
    <ChipRow scrolls>
      <RoundButton icon="check" label="Done adjusting" onPress={onDone} />
      {MOVES.map(({label, icon, apply}) => (
        <RoundButton
          key={label}
          icon={icon}
          label={label}
          onPress={() => onCrop({...photo, crop: apply(photo.crop)})}
        />
      ))}
    </ChipRow>
  );
}
