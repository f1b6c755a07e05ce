import type {ReactNode} from 'react';
import {joinKnown} from '../../../domain/words';
import {useUndoImportMutation} from '../../../state/importApi';
import type {PastImport} from '../../../storage/imports/saveImport';
import {ConfirmSheet} from '../../../ui/ConfirmSheet';
import {useFormat} from '../../../ui/useFormat';
import type {SheetControl} from '../../../ui/useSheet';

interface Props {
  sheet: SheetControl;
  past: PastImport;
  onUndone(): void;
}

export function UndoImportSheet({sheet, past, onUndone}: Props): ReactNode {
  const format = useFormat();
  const [undoImport, undoing] = useUndoImportMutation();

  const handleConfirm = async (): Promise<void> => {
    const {error} = await undoImport(past.id);
    if (!error) {
      sheet.closeThen(onUndone);
    }
  };

  return (
    <ConfirmSheet
      {...sheet.props}
      title="Undo this import?"
      message={joinKnown(
        [
          past.addedCount > 0 &&
            `This deletes the ${format.count(past.addedCount, 'show')} that it added. Any that you have edited since will stay.`,
          past.mergedCount > 0 &&
            `What it merged into ${format.count(past.mergedCount, 'show')} of your own is taken out again.`,
        ],
        ' ',
      )}
      confirmLabel="Undo import"
      cancelLabel="Keep it"
      isBusy={undoing.isLoading}
      error={undoing.error?.message}
      onConfirm={handleConfirm}
    />
  );
}
