import {useMemo, useState, type ReactNode} from 'react';
import {whenAndWhere} from '../../../../domain/plans/festival';
import {reviseTimetable} from '../../../../domain/plans/revision';
import {joinKnown} from '../../../../domain/words';
import type {Reading} from '../../../../importing/timetable/Reading';
import {
  useGetSetsQuery,
  useImportTimetableMutation,
} from '../../../../state/festivalApi';
import {AppText} from '../../../../ui/AppText';
import {BarHeader} from '../../../../ui/BarHeader';
import {Button} from '../../../../ui/Button';
import {CardList} from '../../../../ui/CardList';
import {Icon} from '../../../../ui/Icon';
import {ItemCard} from '../../../../ui/ItemCard';
import {Loaded} from '../../../../ui/Loaded';
import {Notice} from '../../../../ui/Notice';
import {PinnedBar} from '../../../../ui/PinnedBar';
import {RoundButton} from '../../../../ui/RoundButton';
import {Screen} from '../../../../ui/Screen';
import {SwitchRow} from '../../../../ui/SwitchRow';
import {useFormat} from '../../../../ui/useFormat';
import {previewRows, type PreviewRow} from './previewRows';

interface Props {
  festivalId: string;
  reading: Reading;
  onChange(): void;
  onImported(): void;
}

export function ImportPreview({
  festivalId,
  reading,
  onChange,
  onImported,
}: Props): ReactNode {
  const format = useFormat();
  const {sets, problems} = reading;
  const existing = useGetSetsQuery({festivalId});
  const [importTimetable, importing] = useImportTimetableMutation();
  const [isWhole, setIsWhole] = useState(reading.isWhole);
  const unreadText = problems.map(problem => problem.text).join('\n');
  const revision = useMemo(
    () => reviseTimetable(existing.data ?? [], {sets, isWhole, unreadText}),
    [existing.data, sets, isWhole, unreadText],
  );

  const handleImport = async (): Promise<void> => {
    const {error} = await importTimetable({
      festivalId,
      sets,
      isWhole,
      unreadText,
    });
    if (!error) {
      onImported();
    }
  };

  const renderRow = (row: PreviewRow): ReactNode =>
    'problem' in row ? (
      <ItemCard
        title={row.problem.text}
        lines={[`Line ${row.problem.number}: ${row.problem.reason}`]}
        picture={<Icon name="alert-circle-outline" tone="warning" />}
      />
    ) : (
      <ItemCard
        title={row.set.artist}
        lines={[
          whenAndWhere(row.set, format),
          row.was ? `Was: ${whenAndWhere(row.was, format)}` : null,
        ]}
      />
    );

  return (
    <Screen>
      <BarHeader title="Preview" leave="close">
        <RoundButton
          icon="pencil"
          label="Change the text or file"
          onPress={onChange}
        />
      </BarHeader>
      <Loaded query={existing}>
        {known => (
          <CardList
            items={previewRows(revision, problems, format)}
            keyOf={(_, index) => String(index)}
            groupOf={row => row.group}
            renderItem={renderRow}
            header={
              <>
                <AppText role="heading" variant="sheetTitle">
                  {joinKnown(
                    [
                      `${format.count(sets.length, 'set')} found`,
                      revision.unchangedCount > 0 &&
                        `${format.number(revision.unchangedCount)} unchanged`,
                    ],
                    ', ',
                  )}
                </AppText>
                {known.length > 0 && sets.length > 0 && (
                  <SwitchRow
                    title="This is the whole festival"
                    subtitle={
                      isWhole
                        ? 'Sets that it leaves out have gone.'
                        : 'Other days and stages stay.'
                    }
                    value={isWhole}
                    onChange={setIsWhole}
                  />
                )}
              </>
            }
          />
        )}
      </Loaded>
      <PinnedBar hasEdge>
        <Notice message={importing.error?.message} />
        {sets.length > 0 ? (
          <Button
            label={`Import ${format.count(sets.length, 'set')}`}
            isBusy={importing.isLoading}
            onPress={handleImport}
          />
        ) : (
          <Button label="Try again" onPress={onChange} />
        )}
      </PinnedBar>
    </Screen>
  );
}
