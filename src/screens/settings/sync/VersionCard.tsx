import {useState, type ReactNode} from 'react';
import type {Concert} from '../../../domain/concert';
import {artistIdOf} from '../../../domain/ids';
import {joinKnown} from '../../../domain/words';
import {useResolveVersionMutation} from '../../../state/syncApi';
import type {OtherVersion} from '../../../storage/sync/otherVersions';
import {AppText} from '../../../ui/AppText';
import {Button} from '../../../ui/Button';
import {ConfirmSheet} from '../../../ui/ConfirmSheet';
import {Notice} from '../../../ui/Notice';
import {SectionCard} from '../../../ui/SectionCard';
import {useSheet} from '../../../ui/useSheet';

interface Props {
  concert: Concert;
  version: OtherVersion;
}

export function VersionCard({concert, version}: Props): ReactNode {
  const sheet = useSheet();
  const [choice, setChoice] = useState<'use' | 'discard'>('use');
  const [resolveVersion, {error}] = useResolveVersionMutation();
  const thing = version.field === 'moodNote' ? 'note' : 'setlist';
  const question = {
    use: {
      title: `Use this ${thing}?`,
      message: `It replaces the ${thing} that the show has now.`,
      confirmLabel: 'Replace',
    },
    discard: {
      title: `Discard this ${thing}?`,
      message: 'The show stays as it is now.',
      confirmLabel: 'Discard',
    },
  }[choice];

  const ask = (picked: typeof choice): void => {
    setChoice(picked);
    sheet.open();
  };

  return (
    <SectionCard title={`Another version of the ${thing}`}>
      <AppText variant="secondary" tone="secondary">
        Two devices, or a backup, had different ones. Both were kept.
      </AppText>
      <AppText selectable>{textOf(version, concert)}</AppText>
      <Notice message={error?.message} />
      <Button
        kind="secondary"
        label={`Use this ${thing}`}
        onPress={() => ask('use')}
      />
      <Button
        kind="plain"
        label={`Discard this ${thing}`}
        onPress={() => ask('discard')}
      />
      <ConfirmSheet
        {...sheet.props}
        {...question}
        cancelLabel="Keep both"
        onConfirm={() =>
          sheet.closeThen(() =>
            resolveVersion({
              concertId: concert.id,
              versionId: version.id,
              choice,
            }),
          )
        }
      />
    </SectionCard>
  );
}

function textOf(version: OtherVersion, {acts}: Concert): string {
  if (version.field === 'moodNote') {
    return version.value;
  }
  return version.value
    .map(({artistId, title, isEncore, isCover}, index) =>
      joinKnown([
        `${index + 1}. ${title}`,
        acts.find(act => artistIdOf(act.name) === artistId)?.name,
        isEncore && 'encore',
        isCover && 'cover',
      ]),
    )
    .join('\n');
}
