import {useState, type ReactNode} from 'react';
import type {SubjectKind} from '../../domain/scope';
import type {ScreenProps} from '../../navigation/routes';
import {BarHeader} from '../../ui/BarHeader';
import {ChoiceChips} from '../../ui/ChoiceChips';
import {Controls} from '../../ui/Controls';
import {useIsCramped} from '../../ui/roomForText';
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
  const isCramped = useIsCramped();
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
            scrolls={isCramped}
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
