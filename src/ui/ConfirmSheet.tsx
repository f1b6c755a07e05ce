import type {ReactNode} from 'react';
import {AppText} from './AppText';
import {Button} from './Button';
import {Notice} from './Notice';
import {Sheet, type SheetProps} from './Sheet';

interface Props extends Omit<SheetProps, 'children'> {
  message: string;
  confirmLabel: string;
  cancelLabel: string;
  onConfirm(): void;
  isBusy?: boolean;
  error?: string;
}

/** Asks before something that cannot be undone. */
export function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  isBusy,
  error,
  ...sheet
}: Props): ReactNode {
  return (
    <Sheet {...sheet}>
      <AppText tone="secondary">{message}</AppText>
      <Notice message={error} />
      <Button
        kind="danger"
        label={confirmLabel}
        isBusy={isBusy}
        onPress={onConfirm}
      />
      <Button kind="secondary" label={cancelLabel} onPress={sheet.onDismiss} />
    </Sheet>
  );
}
