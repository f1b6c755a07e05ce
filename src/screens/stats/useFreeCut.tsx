import type {ReactElement} from 'react';
import {FREE_LIST_LENGTH, isUnlocked} from '../../domain/access';
import type {SubjectKind} from '../../domain/scope';
import {useTier} from '../../state/useTier';
import {UnlockPrompt} from './components/UnlockPrompt';

/** Where the free tier's list of this kind ends, and what follows it. Undefined if all of it is open. */
export function useFreeCut(
  kind: SubjectKind,
): {after: number; footer: ReactElement} | undefined {
  const isFree = !isUnlocked(useTier());
  return isFree && (kind === 'artist' || kind === 'song')
    ? {after: FREE_LIST_LENGTH, footer: <UnlockPrompt kind={kind} />}
    : undefined;
}
