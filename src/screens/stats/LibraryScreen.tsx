import {useState, type ReactNode} from 'react';
import type {SubjectKind} from '../../domain/scope';
import type {ScreenProps} from '../../navigation/routes';
import {BarHeader} from '../../ui/BarHeader';
import {ChoiceChips} from '../../ui/ChoiceChips';
import {Controls} from '../../ui/Controls';
import {useIsCramped, useIsNarrow} from '../../ui/roomForText';
import {RoundButton} from '../../ui/RoundButton';
import {Screen} from '../../ui/Screen';
import {LibraryList} from './components/LibraryList';
import {subjectChoices, SUBJECTS} from './subjects';

const KINDS = subjectChoices(['artist', 'song', 'venue', 'companion', 'city']);

/** The whole library, or with a topic the full list behind one ranking. */
export function LibraryScreen({
  navigation,
  route,
}: ScreenProps<'Library'>): ReactNode {
  const topic = route.params?.topic;
  const isNarrow = useIsNarrow();
  const isCramped = useIsCramped();
  // One line hides the last chip on a narrow phone, but with very large text wrapped chips crowd out the list.
  const wrapsChips = isNarrow && !isCramped;
  const [kind, setKind] = useState<SubjectKind>(route.params?.kind ?? 'artist');
  return (
    <Screen>
      <BarHeader
        title={topic ? `${SUBJECTS[kind].title} · ${topic.title}` : 'Library'}>
        {!topic && (
          <RoundButton
            icon="broom"
            label="Tidy up"
            onPress={() => navigation.navigate('TidyUp')}
          />
        )}
      </BarHeader>
      {!topic && (
        <Controls>
          <ChoiceChips
            wrapsEvenly
            scrolls={!wrapsChips}
            label="List"
            choices={KINDS}
            value={kind}
            onChange={setKind}
          />
        </Controls>
      )}
      <LibraryList key={kind} kind={kind} scope={topic?.scope ?? {}} />
    </Screen>
  );
}
