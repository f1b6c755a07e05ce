import type {ReactNode} from 'react';
import type {Concert} from '../../../../domain/concert';
import {joinKnown} from '../../../../domain/words';
import {AppText} from '../../../../ui/AppText';
import {Button} from '../../../../ui/Button';
import {ItemCard} from '../../../../ui/ItemCard';
import {Sheet} from '../../../../ui/Sheet';
import {useFormat} from '../../../../ui/useFormat';
import type {SheetControl} from '../../../../ui/useSheet';

interface Props {
  sheet: SheetControl;
  existing: Concert;
  onMerge?(): void;
  onKeepBoth(): void;
  onSkip(): void;
}

export function DuplicateSheet({
  sheet,
  existing,
  onMerge,
  onKeepBoth,
  onSkip,
}: Props): ReactNode {
  const format = useFormat();
  return (
    <Sheet {...sheet.props} title="Already in your diary">
      <ItemCard
        title={existing.artist}
        lines={[joinKnown([existing.venue?.name, format.date(existing.date)])]}
      />
      <AppText tone="secondary">
        {onMerge && 'Merge fills that show’s blanks and overwrites nothing. '}
        Skip drops what you entered here.
      </AppText>
      {onMerge && (
        <Button label="Merge" onPress={() => sheet.closeThen(onMerge)} />
      )}
      <Button
        kind="secondary"
        label="Keep both"
        onPress={() => sheet.closeThen(onKeepBoth)}
      />
      <Button
        kind="plain"
        label="Skip"
        onPress={() => sheet.closeThen(onSkip)}
      />
    </Sheet>
  );
}
