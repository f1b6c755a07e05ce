import type {Day} from '../../domain/dates';
import type {BucketItem} from '../../domain/plans/bucket';
import type {Festival, FestivalSet} from '../../domain/plans/festival';
import type {BattlePool, BucketKind} from '../../domain/records';
import type {ScreensOf} from '../../navigation/routes';
import {BattleScreen} from './BattleScreen';
import {BucketItemScreen} from './BucketItemScreen';
import {BucketListScreen} from './BucketListScreen';
import {FestivalFormScreen} from './FestivalFormScreen';
import {FestivalScreen} from './FestivalScreen';
import {InspirationScreen} from './InspirationScreen';
import {SetFormScreen} from './SetFormScreen';
import {SongWishesScreen} from './SongWishesScreen';
import {TimetableImportScreen} from './TimetableImportScreen';

// A form is given the thing that it edits. Without one, it adds.
export type PlanRoutes = {
  BucketList: undefined;
  BucketItem: {item?: BucketItem; kind?: BucketKind};
  Inspiration: undefined;
  SongWishes: undefined;
  Battle: {pool: BattlePool};
  Festival: {festivalId: string};
  FestivalForm: {festival?: Festival};
  SetForm: {festival: Festival; set?: FestivalSet; day?: Day};
  TimetableImport: {festival: Festival; day: Day};
};

export const planScreens: ScreensOf<PlanRoutes> = {
  BucketList: () => BucketListScreen,
  BucketItem: () => BucketItemScreen,
  Inspiration: () => InspirationScreen,
  SongWishes: () => SongWishesScreen,
  Battle: () => BattleScreen,
  Festival: () => FestivalScreen,
  FestivalForm: () => FestivalFormScreen,
  SetForm: () => SetFormScreen,
  TimetableImport: () => TimetableImportScreen,
};
