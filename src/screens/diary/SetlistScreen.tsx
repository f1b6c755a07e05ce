import {useNavigation} from '@react-navigation/native';
import {useState, type ReactNode} from 'react';
import type {Concert} from '../../domain/concert';
import {
  performancesOf,
  withPerformances,
  type Performance,
} from '../../domain/setlist';
import type {ScreenProps} from '../../navigation/routes';
import {useSaveConcertMutation} from '../../state/diaryApi';
import {SetlistEditor} from './components/setlist/SetlistEditor';
import {WithConcert} from './components/WithConcert';

export function SetlistScreen({route}: ScreenProps<'Setlist'>): ReactNode {
  const {concertId, actIndex} = route.params;
  return (
    <WithConcert concertId={concertId}>
      {concert => <SavedSetlistEditor concert={concert} actIndex={actIndex} />}
    </WithConcert>
  );
}

function SavedSetlistEditor({
  concert,
  actIndex,
}: {
  concert: Concert;
  actIndex?: number;
}): ReactNode {
  const navigation = useNavigation();
  const [original] = useState(concert);
  const [saveConcert, saving] = useSaveConcertMutation();

  const handleSubmit = async (
    performances: Performance[],
    allowLeaving: () => void,
  ): Promise<void> => {
    const {error} = await saveConcert({
      id: original.id,
      original,
      draft: withPerformances(original, performances),
    });
    if (!error && navigation.isFocused()) {
      allowLeaving();
      navigation.goBack();
    }
  };

  return (
    <SetlistEditor
      performances={performancesOf(original)}
      firstActIndex={actIndex}
      submitLabel="Save setlist"
      onSubmit={handleSubmit}
      isSaving={saving.isLoading}
      error={saving.error?.message}
    />
  );
}
