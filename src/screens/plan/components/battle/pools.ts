import type {BattlePool} from '../../../../domain/records';
import type {IconName} from '../../../../ui/Icon';

interface PoolWords {
  title: string;
  icon: IconName;
  question: string;
  /** What to add when there are too few entries, and the button that leads there. */
  need: string;
  addLabel: string;
}

export const POOL_NAMES: BattlePool[] = ['bestShows', 'bucket', 'songsToHear'];

export const POOLS: Record<BattlePool, PoolWords> = {
  bestShows: {
    title: 'Best shows',
    icon: 'trophy',
    question: 'Which was the better night?',
    need: 'A battle needs two shows that you have been to.',
    addLabel: 'Add a show',
  },
  bucket: {
    title: 'Bucket list',
    icon: 'flag-checkered',
    question: 'Which do you want more?',
    need: 'A battle needs two goals that are still open on your bucket list.',
    addLabel: 'Add a goal',
  },
  songsToHear: {
    title: 'Songs to hear',
    icon: 'music-note',
    question: 'Which would you rather hear?',
    need: 'A battle needs two songs that you have yet to hear live.',
    addLabel: 'Add songs',
  },
};
