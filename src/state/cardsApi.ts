import type {
  CardGroup,
  StubStyle,
  SubjectList,
} from '../domain/sharing/catalogue';
import type {
  CardContent,
  CardPhoto,
  CardRequest,
  PhotoSlot,
} from '../domain/sharing/content';
import {RECORD_KINDS} from '../domain/records';
import {chooseCardPhoto, saveCrop} from '../storage/sharing/cardPhotos';
import {readCard, readCardGroup} from '../storage/sharing/readCards';
import {readSubjects, type Subject} from '../storage/sharing/readSubjects';
import {readStubStyle, saveStubStyle} from '../storage/sharing/stubStyles';
import {api, CONCERT_TAGS, run} from './api';

const CARD_TAGS = [...RECORD_KINDS, 'cardPhotos'] as const;

export const cardsApi = api
  .enhanceEndpoints({addTagTypes: ['cardPhotos']})
  .injectEndpoints({
    endpoints: build => ({
      getCardGroup: build.query<CardContent[], CardGroup>({
        queryFn: run(({diary}, group) => readCardGroup(diary, group)),
        providesTags: CARD_TAGS,
      }),
      getCard: build.query<CardContent, CardRequest>({
        queryFn: run(({diary}, request) => readCard(diary, request)),
        providesTags: CARD_TAGS,
      }),
      getCardSubjects: build.query<
        Subject[],
        {list: SubjectList; search: string}
      >({
        queryFn: run(({diary}, {list, search}) =>
          readSubjects(diary, list, search),
        ),
        providesTags: CONCERT_TAGS,
        keepUnusedDataFor: 5,
      }),
      getStubStyle: build.query<StubStyle | null, string>({
        queryFn: run(({diary}, concertId) => readStubStyle(diary, concertId)),
        providesTags: ['concert'],
      }),
      saveStubStyle: build.mutation<
        void,
        {concertId: string; style: StubStyle}
      >({
        queryFn: run(({diary}, {concertId, style}) =>
          saveStubStyle(diary, concertId, style),
        ),
      }),
      chooseCardPhoto: build.mutation<
        void,
        {slot: PhotoSlot; photo: CardPhoto | null}
      >({
        queryFn: run(({diary}, {slot, photo}) =>
          chooseCardPhoto(diary, slot, photo),
        ),
        invalidatesTags: ['cardPhotos'],
      }),
      saveCrop: build.mutation<void, CardPhoto>({
        queryFn: run(({diary}, photo) => saveCrop(diary, photo)),
        invalidatesTags: ['cardPhotos'],
      }),
    }),
  });

export const {
  useGetCardGroupQuery,
  useGetCardQuery,
  useGetCardSubjectsQuery,
  useGetStubStyleQuery,
  useLazyGetStubStyleQuery,
  useSaveStubStyleMutation,
  useChooseCardPhotoMutation,
  useSaveCropMutation,
} = cardsApi;
