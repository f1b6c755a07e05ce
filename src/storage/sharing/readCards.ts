import sql from 'sql-template-tag';
import {
  CARD_GROUPS,
  CARDS,
  STUB_STYLES,
  type CardGroup,
  type CardId,
} from '../../domain/sharing/catalogue';
import type {
  CardContent,
  CardPhotos,
  CardRequest,
} from '../../domain/sharing/content';
import type {Diary} from '../Diary';
import {showsIn} from '../stats/scopeSql';
import {readCardPhotos} from './cardPhotos';
import {figuresOf, type CardReaders, type Figures} from './Figures';
import {periodReaders} from './periodReaders';
import {showReaders} from './showReaders';
import {storyReaders} from './storyReaders';

const READERS: CardReaders = {
  ...periodReaders,
  ...showReaders,
  ...storyReaders,
};

export function readCard<Id extends CardId>(
  diary: Diary,
  request: CardRequest<Id>,
): Promise<CardContent<Id>> {
  return readWith(figuresOf(diary), request);
}

/** One page of the gallery: each card of a group, on its likeliest subject. */
export async function readCardGroup(
  diary: Diary,
  group: CardGroup,
): Promise<CardContent[]> {
  if (group === 'Stubs') {
    const stub = await readCard(diary, {id: 'boxOffice'});
    return STUB_STYLES.map(id => ({...stub, id}));
  }
  const figures = figuresOf(diary);
  return Promise.all(CARD_GROUPS[group].map(id => readWith(figures, {id})));
}

async function readWith<Id extends CardId>(
  figures: Figures,
  request: CardRequest<Id>,
): Promise<CardContent<Id>> {
  const {id} = request;
  const {subject, facts} = await READERS[id](figures, request.subject);
  const photos =
    facts && CARDS[id].hasPhoto
      ? await readPhotos(figures.diary, id, subject)
      : null;
  const lacksPhotos = id === 'collage' && !photos?.chosen;
  return {id, subject, facts: lacksPhotos ? null : facts, photos};
}

function readPhotos(
  diary: Diary,
  id: CardId,
  subject: string = '',
): Promise<CardPhotos> {
  return CARDS[id].about === 'period'
    ? readCardPhotos(
        diary,
        {key: id, concertId: null},
        showsIn({period: subject}, diary.today()),
      )
    : readCardPhotos(
        diary,
        {key: subject, concertId: subject},
        sql`id = ${subject}`,
      );
}
