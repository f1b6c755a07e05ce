import {useState, type ReactNode} from 'react';
import type {Reading} from '../../importing/timetable/Reading';
import type {ScreenProps} from '../../navigation/routes';
import {useReadTimetableMutation} from '../../state/festivalApi';
import {Button} from '../../ui/Button';
import {ChoiceChips} from '../../ui/ChoiceChips';
import {Field} from '../../ui/form/Field';
import {FormPage} from '../../ui/form/FormPage';
import {TextBox} from '../../ui/form/TextBox';
import {LabelledDivider} from '../../ui/LabelledDivider';
import {Notice} from '../../ui/Notice';
import {useLeaveGuard} from '../../ui/useLeaveGuard';
import {useDayChoices} from './components/festival/useDayChoices';
import {ImportPreview} from './components/timetable/ImportPreview';

const EXAMPLE =
  'Friday\nMain Stage\n19:00-20:00 Big Thief\n20:30-21:45 Wet Leg';

export function TimetableImportScreen({
  navigation,
  route,
}: ScreenProps<'TimetableImport'>): ReactNode {
  const {festival} = route.params;
  const days = useDayChoices(festival);
  const [text, setText] = useState('');
  const [usualDay, setUsualDay] = useState(route.params.day);
  const [reading, setReading] = useState<Reading | null>(null);
  const [readTimetable, {isLoading, error}] = useReadTimetableMutation();
  const guard = useLeaveGuard(text.trim() !== '' || reading !== null);

  const handleRead = async (pasted: string | null): Promise<void> => {
    const {data} = await readTimetable({pasted, festival, usualDay});
    setReading(data ?? null);
  };
  const handleImported = (): void => {
    guard.allowLeaving();
    navigation.goBack();
  };

  return (
    <>
      {reading ? (
        <ImportPreview
          festivalId={festival.id}
          reading={reading}
          onChange={() => setReading(null)}
          onImported={handleImported}
        />
      ) : (
        <FormPage
          title="Add a timetable"
          footer={
            <>
              <Notice message={error?.message} />
              <Button
                label="Preview"
                isBusy={isLoading}
                disabled={text.trim() === ''}
                onPress={() => handleRead(text)}
              />
            </>
          }>
          <Field
            label="Timetable or line-up"
            hint="A set on each line, under its day and stage. A plain list of acts works too.">
            <TextBox
              multiline
              label="Timetable or line-up"
              placeholder={EXAMPLE}
              autoCorrect={false}
              numberOfLines={8}
              value={text}
              onChangeText={setText}
            />
          </Field>
          {days.length > 1 && (
            <Field label="Times with no day go on">
              <ChoiceChips
                label="Times with no day go on"
                choices={days}
                value={usualDay}
                onChange={setUsualDay}
              />
            </Field>
          )}
          <LabelledDivider label="or" />
          <Button
            kind="secondary"
            icon="file-delimited-outline"
            label="Choose a Clashfinder CSV"
            disabled={isLoading}
            onPress={() => handleRead(null)}
          />
        </FormPage>
      )}
      {guard.prompt}
    </>
  );
}
