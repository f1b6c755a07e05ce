import {useState, type ReactNode} from 'react';
import {AppText} from '../../ui/AppText';
import {Button} from '../../ui/Button';
import {Field} from '../../ui/form/Field';
import {FormPage} from '../../ui/form/FormPage';
import {TextBox} from '../../ui/form/TextBox';
import {SectionCard} from '../../ui/SectionCard';
import {useImporter} from './useImporter';

export function PasteTicketScreen(): ReactNode {
  const importer = useImporter();
  const [text, setText] = useState('');

  return (
    <FormPage
      title="Ticket e-mail"
      footer={
        <Button
          label="Read it"
          disabled={text.trim() === ''}
          isBusy={importer.isReading}
          onPress={() => importer.read({kind: 'text', text})}
        />
      }>
      <Field
        label="E-mail text"
        error={importer.error}
        hint="Copy the whole confirmation, adverts and all. Rows copied from a spreadsheet work too.">
        <TextBox
          autoFocus
          multiline
          numberOfLines={9}
          autoCorrect={false}
          label="E-mail text"
          placeholder="Paste it here"
          isInvalid={importer.error !== undefined}
          value={text}
          onChangeText={setText}
        />
      </Field>
      <SectionCard title="Only the show is kept">
        <AppText variant="secondary" tone="secondary">
          The artist, venue, date, doors and price go into a draft for you to
          check. The text itself, with your order number, is not saved. It can
          be in English, German, French, Spanish, Dutch or Japanese.
        </AppText>
      </SectionCard>
    </FormPage>
  );
}
