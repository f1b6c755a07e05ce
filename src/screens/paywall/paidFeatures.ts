import type {PaidFeature} from '../../domain/access';
import type {IconName} from '../../ui/Icon';

interface Pitch {
  /** The paywall's title when this feature opened it. */
  headline: string;
  benefit: string;
  icon: IconName;
}

export const PAID_FEATURES: Record<PaidFeature, Pitch> = {
  concerts: {
    headline: 'Log every show',
    benefit: 'Unlimited shows',
    icon: 'infinity',
  },
  festivals: {
    headline: 'Plan your festivals',
    benefit: 'The festival planner',
    icon: 'tent',
  },
  library: {
    headline: 'See your whole library',
    benefit: 'Every artist and song',
    icon: 'bookshelf',
  },
  cards: {
    headline: 'Share every card',
    benefit: 'All share cards and stubs',
    icon: 'cards',
  },
  widgets: {
    headline: 'Count down from home',
    benefit: 'Home screen widgets',
    icon: 'widgets',
  },
};
