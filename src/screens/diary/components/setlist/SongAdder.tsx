import type {ReactNode} from 'react';
import type {SetlistSong} from '../../../../domain/concert';
import {matchKey} from '../../../../domain/names';
import {useGetKnownSongsQuery} from '../../../../state/diaryApi';
import {Suggestions} from '../../../../ui/form/Suggestions';
import {TextBox} from '../../../../ui/form/TextBox';
import {IconButton} from '../../../../ui/IconButton';

interface Props {
  artist: string;
  listed: SetlistSong[];
  typed: string;
  onType(text: string): void;
  onAdd(title: string): void;
}

const SUGGESTION_LIMIT = 12;

export function SongAdder({
  artist,
  listed,
  typed,
  onType,
  onAdd,
}: Props): ReactNode {
  const {currentData: known = []} = useGetKnownSongsQuery(artist);
  const typedKey = matchKey(typed);
  const listedKeys = new Set(listed.map(song => matchKey(song.title)));
  const matches = known.filter(title => matchKey(title).includes(typedKey));
  const suggestions = matches
    .filter(title => !listedKeys.has(matchKey(title)))
    .slice(0, SUGGESTION_LIMIT);

  /** A song that the diary knows keeps its spelling. */
  const handleAddTyped = (): void =>
    onAdd(matches.find(title => matchKey(title) === typedKey) ?? typed);

  return (
    <>
      <Suggestions
        items={suggestions}
        labelOf={title => title}
        onPick={onAdd}
      />
      <TextBox
        label="Next song"
        placeholder="Next song"
        autoCapitalize="words"
        submitBehavior="submit"
        value={typed}
        onChangeText={onType}
        onSubmitEditing={handleAddTyped}
        trailing={
          typedKey !== '' && (
            <IconButton
              icon="plus-circle"
              label="Add song"
              onPress={handleAddTyped}
            />
          )
        }
      />
    </>
  );
}
