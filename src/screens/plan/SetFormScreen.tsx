import {zodResolver} from '@hookform/resolvers/zod';
import {useState, type ReactNode} from 'react';
import {useController, useForm} from 'react-hook-form';
import {z} from 'zod';
import {optionalNameSchema} from '../../domain/concertSchema';
import {clockTimeAt, minutesIntoNight} from '../../domain/dates';
import {matchKey} from '../../domain/names';
import {setSchema} from '../../domain/plans/festival';
import type {ScreenProps} from '../../navigation/routes';
import {useServices} from '../../services/ServicesContext';
import {
  useRemoveSetMutation,
  useSaveSetMutation,
} from '../../state/festivalApi';
import {ChipRow} from '../../ui/ChipRow';
import {ChoiceChips} from '../../ui/ChoiceChips';
import {Field} from '../../ui/form/Field';
import {Suggestions} from '../../ui/form/Suggestions';
import {TextField} from '../../ui/form/TextField';
import {TimeChip} from '../../ui/form/TimeChip';
import {useDayChoices} from './components/festival/useDayChoices';
import {ActField} from './components/form/ActField';
import {PlanForm} from './components/form/PlanForm';

const SUGGESTED_STAGES = 12;
const LIKELY_START = '19:00';

const formSchema = z
  .object({
    ...setSchema.shape,
    stage: optionalNameSchema.transform(name => name || null),
  })
  .pipe(setSchema);

export function SetFormScreen({route}: ScreenProps<'SetForm'>): ReactNode {
  const {festival, set, day: startingDay = null} = route.params;
  const {randomId} = useServices();
  const days = useDayChoices(festival);
  const [id] = useState(() => set?.id ?? randomId());
  const [saveSet] = useSaveSetMutation();
  const [removeSet] = useRemoveSetMutation();
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: {
      artist: '',
      day: startingDay,
      start: null,
      end: null,
      ...set,
      stage: set?.stage ?? '',
    },
  });
  const {control} = form;
  const stage = useController({control, name: 'stage'}).field;
  const day = useController({control, name: 'day'}).field;
  const start = useController({control, name: 'start'}).field;
  const {field: end, fieldState: times} = useController({control, name: 'end'});

  const stages = festival.stages.filter(
    name =>
      name !== stage.value && matchKey(name).includes(matchKey(stage.value)),
  );
  const likelyEnd = clockTimeAt(
    minutesIntoNight(start.value ?? LIKELY_START) + 60,
  );
  return (
    <PlanForm
      title={set ? 'Edit set' : 'New set'}
      form={form}
      saveLabel="Save set"
      save={draft => saveSet({festivalId: festival.id, id, draft, opened: set})}
      removal={
        set && {
          title: `Remove ${set.artist}?`,
          message: `This set leaves the line-up${set.concertId ? ', and its show stays in your diary' : ' and your plan'}.`,
          remove: () => removeSet(id),
        }
      }>
      <ActField placeholder="Who is playing?" autoFocus={!set} />
      <TextField
        control={control}
        name="stage"
        label="Stage"
        placeholder="Which stage?"
        autoCapitalize="words">
        <Suggestions
          items={stages.slice(0, SUGGESTED_STAGES)}
          labelOf={name => name}
          onPick={stage.onChange}
        />
      </TextField>
      <Field label="Day">
        <ChoiceChips
          label="Day"
          choices={[...days, {value: null, label: 'Not known yet'}]}
          value={day.value}
          onChange={day.onChange}
        />
      </Field>
      <Field
        label="Times"
        hint="Times can wait. A set before 06:00 counts as late that night."
        error={times.error?.message}>
        <ChipRow>
          <TimeChip
            label="Start"
            value={start.value}
            likelyValue={LIKELY_START}
            onChange={start.onChange}
          />
          <TimeChip
            label="End"
            value={end.value}
            likelyValue={likelyEnd}
            onChange={end.onChange}
          />
        </ChipRow>
      </Field>
    </PlanForm>
  );
}
