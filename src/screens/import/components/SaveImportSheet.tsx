import {useNavigation} from '@react-navigation/native';
import {difference} from 'es-toolkit/array';
import {useState, type ReactNode} from 'react';
import type {Familiarity} from '../../../domain/concert';
import {
  useGetRoomForConcertsQuery,
  useSaveImportMutation,
} from '../../../state/importApi';
import type {Batch} from '../../../state/readInput';
import {AppText} from '../../../ui/AppText';
import {Button} from '../../../ui/Button';
import {ChoiceChips} from '../../../ui/ChoiceChips';
import {Field} from '../../../ui/form/Field';
import {Notice} from '../../../ui/Notice';
import {Sheet} from '../../../ui/Sheet';
import {useFormat} from '../../../ui/useFormat';
import type {SheetControl} from '../../../ui/useSheet';
import {FAMILIARITY_CHOICES} from '../../diary/components/form/choiceFields';
import {useOpenPaywall} from '../../paywall/PaywallProvider';
import {endImportOn} from '../endImportOn';
import type {Decisions} from '../useDecisions';
import {GROUP_LABELS} from './GroupHeading';

interface Props {
  sheet: SheetControl;
  title: string;
  batch: Batch;
  decisions: Decisions;
  unfinishedCount: number;
}

const QUESTION = 'How well did you know most of them?';

/** The last step: the one question that no file can answer, and the free limit. */
export function SaveImportSheet({
  sheet,
  title,
  batch,
  decisions: {toAdd, toMerge},
  unfinishedCount,
}: Props): ReactNode {
  const navigation = useNavigation();
  const format = useFormat();
  const openPaywall = useOpenPaywall();
  const {data: room = Infinity} = useGetRoomForConcertsQuery();
  const [saveImport, saving] = useSaveImportMutation();
  const [familiarity, setFamiliarity] = useState<Familiarity>();

  const isSaving = saving.isLoading || saving.isSuccess;
  // Saving uses up the room, which must not change what the sheet says as it slides away.
  const fitting = toAdd.slice(
    0,
    saving.originalArgs && isSaving ? saving.originalArgs.add.length : room,
  );
  const needsFamiliarity = fitting.some(({show}) => !show.familiarity);
  const isOverLimit = fitting.length < toAdd.length;
  const count = fitting.length + toMerge.length;

  const handleSave = async (): Promise<void> => {
    const settled = difference(batch.candidates, toAdd.slice(fitting.length));
    const {data: done} = await saveImport({
      name: batch.name,
      source: batch.source,
      familiarity,
      add: fitting.map(({show}) => show),
      merge: toMerge.map(({show}) => show),
      eventKeys: batch.isScan ? settled.map(({key}) => key) : [],
    });
    if (done) {
      sheet.closeThen(() =>
        navigation.dispatch(endImportOn('ImportDone', {done})),
      );
    }
  };

  return (
    <Sheet
      {...sheet.props}
      title={title}
      onDismiss={() => isSaving || sheet.props.onDismiss()}>
      {needsFamiliarity && (
        <Field label={QUESTION} hint="You can change it on any show later.">
          <ChoiceChips
            wrapsEvenly
            label={QUESTION}
            choices={FAMILIARITY_CHOICES}
            value={familiarity}
            onChange={setFamiliarity}
          />
        </Field>
      )}
      {toMerge.length > 0 && (
        <AppText variant="secondary" tone="secondary">
          Merging fills the blanks of {format.count(toMerge.length, 'show')}{' '}
          already in your diary, and overwrites nothing.
        </AppText>
      )}
      {unfinishedCount > 0 && (
        <AppText variant="secondary" tone="secondary">
          {format.count(unfinishedCount, 'unfinished show')} will be left out.
          Finish any that you want first, under “{GROUP_LABELS.needsLook}”.
        </AppText>
      )}
      {isOverLimit && (
        <>
          <Notice
            tone="accent"
            message={`The free diary has room for ${fitting.length === 0 ? 'none' : format.number(fitting.length)} of these ${format.number(toAdd.length)} new shows.`}
          />
          <Button
            label="Unlock unlimited shows"
            onPress={() =>
              isSaving ||
              sheet.closeThen(() => openPaywall('concerts', sheet.open))
            }
          />
        </>
      )}
      <Notice message={saving.error?.message} />
      {count > 0 && (
        <Button
          kind={isOverLimit ? 'secondary' : 'primary'}
          label={
            isOverLimit
              ? `Save only ${format.count(count, 'show')}`
              : 'Save to my diary'
          }
          disabled={needsFamiliarity && !familiarity}
          isBusy={isSaving}
          onPress={handleSave}
        />
      )}
    </Sheet>
  );
}
