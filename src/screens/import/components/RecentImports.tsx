import {useState, type ReactNode} from 'react';
import {joinKnown} from '../../../domain/words';
import {useGetRecentImportsQuery} from '../../../state/importApi';
import type {PastImport} from '../../../storage/imports/saveImport';
import {AppText} from '../../../ui/AppText';
import {ListRow} from '../../../ui/ListRow';
import {SectionCard} from '../../../ui/SectionCard';
import {useFormat} from '../../../ui/useFormat';
import {useSheet} from '../../../ui/useSheet';
import {UndoImportSheet} from './UndoImportSheet';

export function RecentImports(): ReactNode {
  const format = useFormat();
  const sheet = useSheet();
  const {data: imports = []} = useGetRecentImportsQuery();
  const [chosen, setChosen] = useState<PastImport>();

  const handleChoose = (past: PastImport): void => {
    setChosen(past);
    sheet.open();
  };

  return (
    <>
      {imports.length > 0 && (
        <SectionCard title="Recent imports">
          {imports.map(past => (
            <ListRow
              key={past.id}
              title={past.name}
              subtitle={joinKnown([
                format.date(past.day),
                past.addedCount > 0 &&
                  `${format.number(past.addedCount)} added`,
                past.mergedCount > 0 &&
                  `${format.number(past.mergedCount)} merged`,
              ])}
              trailing={
                <AppText variant="label" tone="accent">
                  Undo
                </AppText>
              }
              onPress={() => handleChoose(past)}
            />
          ))}
        </SectionCard>
      )}
      {chosen && (
        <UndoImportSheet
          sheet={sheet}
          past={chosen}
          onUndone={() => setChosen(undefined)}
        />
      )}
    </>
  );
}
