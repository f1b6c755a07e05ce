import {useState} from 'react';
import type {FestivalSet} from '../../../../domain/plans/festival';
import {
  useMarkSetSeenMutation,
  usePlanSetMutation,
} from '../../../../state/festivalApi';
import type {
  SeenRequest,
  SeenResult,
} from '../../../../storage/festivals/seenSets';
import {useSheet, type SheetControl} from '../../../../ui/useSheet';
import {useWhenUnlocked} from './useWhenUnlocked';

export type Answers = Omit<SeenRequest, 'setId'>;
type SheetName = 'details' | 'question' | 'unmarking';

export interface SetActions {
  open(set: FestivalSet): void;
  togglePlanned(set: FestivalSet): void;
  toggleSeen(set: FestivalSet): void;
  markSeen(set: FestivalSet, answers: Answers): Promise<void>;
  sheets: Record<SheetName, SheetControl>;
  /** The set that the open sheet is about. */
  subject: FestivalSet | null;
  /** What marking it as seen still needs, and what the user has said so far. */
  question: {need: SeenResult; answers: Answers} | null;
  error: string | undefined;
}

export function useSetActions(): SetActions {
  const whenUnlocked = useWhenUnlocked();
  const [planSet] = usePlanSetMutation();
  const [markSetSeen] = useMarkSetSeenMutation();
  const [subject, setSubject] = useState<FestivalSet | null>(null);
  const [question, setQuestion] = useState<SetActions['question']>(null);
  const [error, setError] = useState<string>();
  const sheets = {
    details: useSheet(),
    question: useSheet(),
    unmarking: useSheet(),
  };

  const show = (name: SheetName, set: FestivalSet): void => {
    setSubject(set);
    sheets[name].open();
  };

  const markSeen = async (
    set: FestivalSet,
    answers: Answers,
  ): Promise<void> => {
    const result = await markSetSeen({setId: set.id, ...answers});
    setError(result.error?.message);
    if (result.data && result.data !== 'seen') {
      setQuestion({need: result.data, answers});
      show('question', set);
    }
  };

  const togglePlanned = async ({id, planned}: FestivalSet): Promise<void> => {
    const result = await planSet({id, isPlanned: !planned});
    setError(result.error?.message);
  };

  return {
    open: set => show('details', set),
    togglePlanned: set => whenUnlocked(() => togglePlanned(set)),
    toggleSeen: set =>
      set.concertId
        ? show('unmarking', set)
        : whenUnlocked(() => markSeen(set, {})),
    markSeen,
    sheets,
    subject,
    question,
    error,
  };
}
