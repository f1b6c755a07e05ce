import {useState} from 'react';
import {
  suggestedDecision,
  type CheckedCandidate,
  type Decision,
} from '../../importing/review';
import {useSetEventsSkippedMutation} from '../../state/importApi';
import type {Batch} from '../../state/readInput';

export interface Decisions {
  on(candidate: CheckedCandidate): Decision | undefined;
  decide(candidates: CheckedCandidate[], decision: Decision): void;
  toAdd: CheckedCandidate[];
  toMerge: CheckedCandidate[];
  error: string | undefined;
}

/** What the user wants done with each candidate. A skip in a scan is remembered at once, even if nothing is imported. */
export function useDecisions({candidates, isScan}: Batch): Decisions {
  const [chosen, setChosen] = useState(new Map<string, Decision>());
  const [setEventsSkipped, {error}] = useSetEventsSkippedMutation();
  const on = (candidate: CheckedCandidate): Decision | undefined =>
    chosen.get(candidate.key) ?? suggestedDecision(candidate);

  return {
    on,
    decide(decided, decision) {
      const keys = decided.map(candidate => candidate.key);
      setChosen(
        earlier =>
          new Map([...earlier, ...keys.map(key => [key, decision] as const)]),
      );
      if (isScan) {
        setEventsSkipped({eventKeys: keys, isSkipped: decision === 'skip'});
      }
    },
    toAdd: candidates.filter(candidate => on(candidate) === 'add'),
    toMerge: candidates.filter(candidate => on(candidate) === 'merge'),
    error: error?.message,
  };
}
