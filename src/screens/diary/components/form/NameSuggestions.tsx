import type {ReactNode} from 'react';
import {isSameName} from '../../../../domain/names';
import {useSuggestNamesQuery} from '../../../../state/diaryApi';
import type {NameTable} from '../../../../storage/suggestions';
import {Suggestions} from '../../../../ui/form/Suggestions';

interface Props {
  table: NameTable;
  typed: string;
  /** Names that are already chosen. */
  except: string[];
  onPick(name: string): void;
}

export function NameSuggestions({
  table,
  typed,
  except,
  onPick,
}: Props): ReactNode {
  // People go out with the same few friends, so those are offered before any typing. Artists rarely repeat.
  const isWanted = table === 'companions' || typed.trim() !== '';
  const {data = []} = useSuggestNamesQuery({table, typed}, {skip: !isWanted});
  const names = isWanted
    ? data.filter(name => !except.some(chosen => isSameName(chosen, name)))
    : [];
  return <Suggestions items={names} labelOf={name => name} onPick={onPick} />;
}
