import {uniqBy} from 'es-toolkit/array';
import type {ReactNode} from 'react';
import type {NameKind} from '../../../../domain/scope';
import {joinKnown} from '../../../../domain/words';
import type {DuplicatePair} from '../../../../storage/tidy/likelyDuplicates';
import type {UsedName} from '../../../../storage/tidy/readNames';
import {AppText} from '../../../../ui/AppText';
import {Button} from '../../../../ui/Button';
import {Notice} from '../../../../ui/Notice';
import {Sheet} from '../../../../ui/Sheet';
import type {SheetControl} from '../../../../ui/useSheet';
import {MERGE_EFFECT, useRename} from './useRename';

interface Props {
  sheet: SheetControl;
  kind: NameKind;
  pair: DuplicatePair;
}

export function MergeSheet({
  sheet,
  kind,
  pair: [commoner, rarer],
}: Props): ReactNode {
  const renaming = useRename({onSaved: sheet.props.onDismiss});

  const keeping = (
    kept: UsedName,
    dropped: UsedName,
  ): {label: string; onPress(): void} => {
    const {name} = kept;
    // A venue that has no city takes the other's, so it has to move as well.
    const city = kept.detail ?? dropped.detail;
    const twinId = city === kept.detail ? undefined : kept.id;
    return {
      label: `Keep “${joinKnown([name, kind === 'venue' && city], ', ')}”`,
      onPress: () =>
        renaming.save({
          kind,
          id: dropped.id,
          twinId,
          name,
          venueChanges: {city},
          mayMerge: true,
        }),
    };
  };
  const choices = uniqBy(
    [keeping(commoner, rarer), keeping(rarer, commoner)],
    choice => choice.label,
  );

  return (
    <Sheet
      {...sheet.props}
      title={
        choices.length > 1 ? 'Which name stays?' : 'Merge the two venues?'
      }>
      <AppText tone="secondary">{MERGE_EFFECT}</AppText>
      <Notice message={renaming.error} />
      {choices.map((choice, index) => (
        <Button
          key={choice.label}
          kind={index === 0 ? 'primary' : 'secondary'}
          disabled={renaming.isSaving}
          {...choice}
        />
      ))}
    </Sheet>
  );
}
