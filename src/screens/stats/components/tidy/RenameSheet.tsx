import {useState, type ReactNode} from 'react';
import type {Named, NameKind} from '../../../../domain/scope';
import {useSearchNamesQuery} from '../../../../state/tidyApi';
import {Button} from '../../../../ui/Button';
import {Field} from '../../../../ui/form/Field';
import {Suggestions} from '../../../../ui/form/Suggestions';
import {TextBox} from '../../../../ui/form/TextBox';
import {Notice} from '../../../../ui/Notice';
import {Sheet} from '../../../../ui/Sheet';
import type {SheetControl} from '../../../../ui/useSheet';
import {SUBJECTS} from '../../subjects';
import {useRename} from './useRename';

interface Props {
  sheet: SheetControl;
  kind: NameKind;
  subject: Named;
}

const MAX_SUGGESTIONS = 4;

export function RenameSheet(props: Props): ReactNode {
  return (
    <Sheet
      {...props.sheet.props}
      takesTyping
      title={`Rename ${SUBJECTS[props.kind].one}`}>
      <RenameForm {...props} />
    </Sheet>
  );
}

function RenameForm({sheet, kind, subject}: Props): ReactNode {
  const [name, setName] = useState(subject.name);
  const renaming = useRename({onSaved: sheet.props.onDismiss});
  const {data: matches = []} = useSearchNamesQuery({kind, search: name});
  const others = matches.filter(
    other =>
      other.id !== subject.id &&
      other.detail === subject.detail &&
      other.name !== name,
  );

  const handleChange = (typed: string): void => {
    setName(typed);
    renaming.reset();
  };
  const handleSave = (): Promise<void> =>
    renaming.save({kind, id: subject.id, name});

  return (
    <>
      <Field
        label="Name"
        error={renaming.error}
        hint="It changes on every show. To merge two, give this one the other’s name.">
        <TextBox
          autoFocus
          label="Name"
          autoCapitalize="words"
          returnKeyType="done"
          isInvalid={renaming.error !== undefined}
          value={name}
          onChangeText={handleChange}
          onSubmitEditing={handleSave}
        />
        <Suggestions
          items={others.slice(0, MAX_SUGGESTIONS)}
          labelOf={other => other.name}
          onPick={other => handleChange(other.name)}
        />
      </Field>
      <Notice tone="accent" message={renaming.mergeWarning} />
      {renaming.mergeWarning ? (
        <Button kind="danger" label="Merge" onPress={renaming.merge} />
      ) : (
        <Button
          label="Save name"
          isBusy={renaming.isSaving}
          onPress={handleSave}
        />
      )}
    </>
  );
}
