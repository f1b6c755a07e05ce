import {useState, type ReactNode} from 'react';
import type {SetlistSong} from '../../../../domain/concert';
import {setlistSchema} from '../../../../domain/concertSchema';
import {parseSetlist} from '../../../../domain/setlist';
import {Button} from '../../../../ui/Button';
import {Field} from '../../../../ui/form/Field';
import {TextBox} from '../../../../ui/form/TextBox';
import {Sheet} from '../../../../ui/Sheet';
import {useFormat} from '../../../../ui/useFormat';
import type {SheetControl} from '../../../../ui/useSheet';

export function PasteSetlistSheet({
  sheet,
  onAdd,
}: {
  sheet: SheetControl;
  onAdd(songs: SetlistSong[]): void;
}): ReactNode {
  const format = useFormat();
  const [text, setText] = useState('');
  const songs = parseSetlist(text);
  const problem = setlistSchema.safeParse(songs).error?.issues[0]?.message;

  const handleAdd = (): void => {
    onAdd(songs);
    setText('');
    sheet.props.onDismiss();
  };

  return (
    <Sheet {...sheet.props} takesTyping title="Paste a setlist">
      <Field
        label="One song on each line"
        error={problem}
        hint="Numbers are dropped. A line that says “Encore” starts the encore, and “(Bowie cover)” marks a cover.">
        <TextBox
          multiline
          label="One song on each line"
          autoCorrect={false}
          value={text}
          onChangeText={setText}
        />
      </Field>
      <Button
        label={
          songs.length > 0
            ? `Add ${format.count(songs.length, 'song')}`
            : 'Add songs'
        }
        disabled={songs.length === 0 || problem !== undefined}
        onPress={handleAdd}
      />
    </Sheet>
  );
}
