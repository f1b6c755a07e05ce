import {createContext} from 'react';
import type {ViewStyle} from 'react-native';
import type {SharedValue} from 'react-native-reanimated';
import type {CardId} from '../../domain/sharing/catalogue';
import type {CardPhoto} from '../../domain/sharing/content';
import type {Size} from '../../domain/sharing/crop';
import type {CardFacts} from '../../domain/sharing/facts';
import type {Formatter} from '../../domain/format';
import type {PhotoSize} from '../../domain/photos';

/** Every card is drawn on this grid. Stories cover what is above 84 and below 556, so only scenery goes there. */
export const CARD = {x: 0, y: 0, width: 360, height: 640};

export interface Frame extends Size {
  x: number;
  y: number;
}

export interface Privacy {
  hidesPrices?: boolean;
  hidesNames?: boolean;
}

export interface CardProps<Id extends CardId> extends Privacy {
  facts: CardFacts[Id];
  /** The chosen one first. */
  photos: CardPhoto[];
  format: Formatter;
}

/** How a card is being shown: in the gallery, in the editor or for export. */
export interface Stage {
  /** Points to one step of the grid. */
  scale: number;
  photoSize?: PhotoSize;
  /** Runs from 0 to 1 over one loop. Without it, nothing moves. */
  time?: SharedValue<number>;
  /** With this, photos can be dragged and pinched. */
  onCrop?(photo: CardPhoto): void;
  /** Called for each photo that is loading. What it returns is called once that is over. */
  onPhotoLoading?(): () => void;
}

export const StageContext = createContext<Stage>({scale: 1});
export const InkContext = createContext('#FFFFFF');

export function placed({x, y, width, height}: Frame, scale: number): ViewStyle {
  return {
    position: 'absolute',
    left: x * scale,
    top: y * scale,
    width: width * scale,
    height: height * scale,
  };
}
