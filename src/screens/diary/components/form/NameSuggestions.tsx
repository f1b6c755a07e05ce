import {useState, type ReactNode} from 'react';
import {isSameName} from '../../../../domain/names';
import {useSuggestNamesQuery} from '../../../../state/diaryApi';
import type {NameTable} from '../../../../storage/suggestions';
import {Suggestions} from '../../../../ui/form/Suggestions';
import {OnlineArtists} from '../../../settings/sync/OnlineArtists';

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
  // A name that the form opened with was not typed, so it is never sent.
  const [openedWith] = useState(typed);
  const isNewArtist =
    table === 'artists' &&
    typed !== openedWith &&
    !data.some(name => isSameName(name, typed));
  return (
    <>
      <Suggestions items={names} labelOf={name => name} onPick={onPick} />
      {isNewArtist && (
        <OnlineArtists
          typed={typed}
          except={[...except, ...names]}
          onPick={onPick}
        />
      )}
    </>
  );
}
