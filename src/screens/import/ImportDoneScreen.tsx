import type {ReactNode} from 'react';
import {joinKnown} from '../../domain/words';
import type {ScreenProps} from '../../navigation/routes';
import {Button} from '../../ui/Button';
import {EmptyState} from '../../ui/EmptyState';
import {Screen} from '../../ui/Screen';
import {useFormat} from '../../ui/useFormat';
import {useSheet} from '../../ui/useSheet';
import {UndoImportSheet} from './components/UndoImportSheet';

export function ImportDoneScreen({
  navigation,
  route,
}: ScreenProps<'ImportDone'>): ReactNode {
  const format = useFormat();
  const sheet = useSheet();
  const {done} = route.params;

  return (
    <Screen>
      <EmptyState
        picture="check-bold"
        title={
          done.addedCount > 0
            ? `${format.count(done.addedCount, 'show')} added`
            : 'Your diary is up to date'
        }
        message={joinKnown(
          [
            done.mergedCount > 0 &&
              `Merged with ${format.count(done.mergedCount, 'show')} that you already had.`,
            'You can undo this now, or later from the Import screen.',
          ],
          ' ',
        )}>
        <Button
          label="See your diary"
          onPress={() => navigation.popTo('Tabs', {screen: 'Diary'})}
        />
        <Button
          kind="secondary"
          label="Import more"
          onPress={() => navigation.replace('Import')}
        />
        <Button kind="plain" label="Undo" onPress={sheet.open} />
      </EmptyState>
      <UndoImportSheet
        sheet={sheet}
        past={done}
        onUndone={() => navigation.replace('Import')}
      />
    </Screen>
  );
}
