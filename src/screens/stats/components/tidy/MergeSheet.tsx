import {compact} from 'es-toolkit/array';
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
  ): {label: string; onPress(): void} => ({
    label: `Keep “${joinKnown([kept.name, kind === 'venue' && kept.detail], ', ')}”`,
    onPress: () =>
      renaming.save({
        kind,
        id: dropped.id,
        name: kept.name,
        venueChanges: {city: kept.detail},
        mayMerge: true,
      }),
  });
  // Keeping a venue that has no city would lose the other's.
  const choices = [
    (commoner.detail || !rarer.detail) && keeping(commoner, rarer),
    (rarer.detail || !commoner.detail) && keeping(rarer, commoner),
  ];

  return (
    <Sheet {...sheet.props} title="Which name stays?">
      <AppText tone="secondary">{MERGE_EFFECT}</AppText>
      <Notice message={renaming.error} />
      {compact(choices).map((choice, index) => (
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
