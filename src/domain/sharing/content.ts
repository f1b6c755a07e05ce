import type {CardId} from './catalogue';
import type {Crop} from './crop';
import type {CardFacts} from './facts';

export interface CardPhoto {
  id: string;
  /** Null for a photo that was picked from the phone for a card. */
  concertId: string | null;
  crop: Crop;
}

/** Who a choice of photo belongs to: every card of one show shares it, and any other card has its own. */
export interface PhotoSlot {
  key: string;
  concertId: string | null;
}

export interface CardPhotos {
  slot: PhotoSlot;
  chosen: CardPhoto | null;
  choices: CardPhoto[];
}

export interface CardRequest<Id extends CardId = CardId> {
  id: Id;
  /** A period or an id, by the card's kind. Without one, the likeliest is taken. */
  subject?: string;
}

export interface CardContent<
  Id extends CardId = CardId,
> extends CardRequest<Id> {
  /** Null when the diary has too little for this card. */
  facts: CardFacts[Id] | null;
  photos: CardPhotos | null;
}

/** The card with these crops, by photo id, in place of the saved ones. */
export function withCrops(
  content: CardContent,
  crops: Record<string, Crop>,
): CardContent {
  const {photos} = content;
  const recropped = (photo: CardPhoto): CardPhoto => ({
    ...photo,
    crop: crops[photo.id] ?? photo.crop,
  });
  return photos
    ? {
        ...content,
        photos: {
          ...photos,
          chosen: photos.chosen && recropped(photos.chosen),
          choices: photos.choices.map(recropped),
        },
      }
    : content;
}
