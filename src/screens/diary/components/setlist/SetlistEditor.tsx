import {isEqual} from 'es-toolkit/predicate';
import {useState, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {KeyboardAvoidingView} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import type {SetlistSong} from '../../../../domain/concert';
import {setlistSchema} from '../../../../domain/concertSchema';
import {tidyName} from '../../../../domain/names';
import type {Performance} from '../../../../domain/setlist';
import {space} from '../../../../theme/metrics';
import {BarHeader} from '../../../../ui/BarHeader';
import {Button} from '../../../../ui/Button';
import {ChoiceChips} from '../../../../ui/ChoiceChips';
import {EmptyState} from '../../../../ui/EmptyState';
import {Notice} from '../../../../ui/Notice';
import {PinnedBar} from '../../../../ui/PinnedBar';
import {RoundButton} from '../../../../ui/RoundButton';
import {Screen} from '../../../../ui/Screen';
import {useLeaveGuard} from '../../../../ui/useLeaveGuard';
import {useSheet} from '../../../../ui/useSheet';
import {PasteSetlistSheet} from './PasteSetlistSheet';
import {SongAdder} from './SongAdder';
import {SongList} from './SongList';
import {useSetlistRows} from './useSetlistRows';

interface Props {
  performances: Performance[];
  firstActIndex?: number;
  submitLabel: string;
  onSubmit(performances: Performance[], allowLeaving: () => void): void;
  isSaving?: boolean;
  error?: string;
}

export function SetlistEditor({
  performances,
  firstActIndex = 0,
  submitLabel,
  onSubmit,
  isSaving,
  error,
}: Props): ReactNode {
  const {bottom} = useSafeAreaInsets();
  const pasteSheet = useSheet();
  const [actIndex, setActIndex] = useState(firstActIndex);
  const [typed, setTyped] = useState('');
  const [problem, setProblem] = useState<string>();
  const {rows, setRows, append, edited} = useSetlistRows(
    performances,
    actIndex,
  );

  /** A song after an encore song is in the encore too. A blank title gives no song. */
  const nextSongs = (title: string): SetlistSong[] =>
    tidyName(title) === ''
      ? []
      : [
          {
            title: tidyName(title),
            isEncore: rows.at(-1)?.isEncore ?? false,
            isCover: false,
          },
        ];
  const withTypedSong = edited.map((act, index) =>
    index === actIndex
      ? {...act, songs: [...act.songs, ...nextSongs(typed)]}
      : act,
  );
  const guard = useLeaveGuard(!isEqual(withTypedSong, performances));

  const handleAdd = (title: string): void => {
    append(nextSongs(title));
    setTyped('');
  };
  const handleSwitchAct = (index: number): void => {
    handleAdd(typed);
    setActIndex(index);
  };
  const handleSubmit = (): void => {
    const [issue] = withTypedSong.flatMap(
      ({songs}) => setlistSchema.safeParse(songs).error?.issues ?? [],
    );
    setProblem(issue?.message);
    if (!issue) {
      onSubmit(withTypedSong, guard.allowLeaving);
    }
  };

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottom}
      style={styles.page}>
      <Screen>
        <BarHeader leave="close" title="Setlist">
          <RoundButton
            icon="content-paste"
            label="Paste a setlist"
            onPress={pasteSheet.open}
          />
        </BarHeader>
        {performances.length > 1 && (
          <View style={styles.acts}>
            <ChoiceChips
              scrolls
              label="Whose setlist"
              choices={performances.map(({artist}, value) => ({
                value,
                label: artist || 'Main artist',
              }))}
              value={actIndex}
              onChange={handleSwitchAct}
            />
          </View>
        )}
        {rows.length > 0 ? (
          <SongList key={actIndex} rows={rows} onChange={setRows} />
        ) : (
          <EmptyState
            picture="playlist-music"
            title="What did they play?"
            message="Add songs below, or paste them all.">
            <Button
              kind="secondary"
              icon="content-paste"
              label="Paste a whole setlist"
              onPress={pasteSheet.open}
            />
          </EmptyState>
        )}
        <PinnedBar hasEdge>
          <SongAdder
            artist={performances[actIndex]?.artist ?? ''}
            listed={rows}
            typed={typed}
            onType={setTyped}
            onAdd={handleAdd}
          />
          <Notice message={problem ?? error} />
          <Button
            label={submitLabel}
            isBusy={isSaving}
            onPress={handleSubmit}
          />
        </PinnedBar>
      </Screen>
      <PasteSetlistSheet sheet={pasteSheet} onAdd={append} />
      {guard.prompt}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  page: {flex: 1},
  acts: {paddingHorizontal: space.gutter, paddingBottom: space.xs},
});
