import {useMemo, useState, type ReactNode} from 'react';
import {canRepeat, type Column} from '../../importing/history/columns';
import {
  filledRows,
  layoutProblem,
  withColumns,
} from '../../importing/history/layout';
import type {ScreenProps} from '../../navigation/routes';
import {usePreviewSpreadsheetMutation} from '../../state/importApi';
import {AppText} from '../../ui/AppText';
import {Button} from '../../ui/Button';
import {Card} from '../../ui/Card';
import {ListRow} from '../../ui/ListRow';
import {Notice} from '../../ui/Notice';
import {useFormat} from '../../ui/useFormat';
import {useToday} from '../../ui/useToday';
import {ColumnRow} from './components/ColumnRow';
import {DateOrderField} from './components/DateOrderField';
import {ScrollPage} from '../../ui/ScrollPage';

export function ImportColumnsScreen({
  navigation,
  route,
}: ScreenProps<'ImportColumns'>): ReactNode {
  const {sheet} = route.params;
  const {name, table, layout: guess, unreadSheets} = sheet;
  const format = useFormat();
  const today = useToday();
  const [previewSpreadsheet, previewing] = usePreviewSpreadsheetMutation();
  const [layout, setLayout] = useState(guess);
  const rows = useMemo(
    () => filledRows(table, guess.headerIndex),
    [table, guess],
  );
  const problem = layoutProblem(layout);

  const handleAssign = (position: number, column: Column | null): void => {
    const others = layout.columns.map(other =>
      other === column && !canRepeat(column) ? null : other,
    );
    others[position] = column;
    setLayout(withColumns(table, layout, others, today));
  };
  const handlePreview = async (): Promise<void> => {
    const {data: batch} = await previewSpreadsheet({...sheet, layout});
    if (batch && navigation.isFocused()) {
      navigation.navigate('ImportReview', {batch});
    }
  };

  return (
    <ScrollPage
      title="Check the columns"
      footer={
        <>
          <Notice message={problem ?? previewing.error?.message} />
          <Button
            label={`Preview ${format.count(rows.length, 'row')}`}
            disabled={problem !== undefined}
            isBusy={previewing.isLoading}
            onPress={handlePreview}
          />
        </>
      }>
      <ListRow
        icon="table-large"
        title={name}
        subtitle="Tap any column that was guessed wrong."
      />
      {unreadSheets.length > 0 && (
        <AppText variant="secondary" tone="warning">
          Sheets with other headings are left out: {unreadSheets.join(', ')}. To
          import one, save it as a file of its own.
        </AppText>
      )}
      <DateOrderField
        table={table}
        layout={layout}
        onChange={dateOrder => setLayout({...layout, dateOrder})}
      />
      <Card>
        {layout.columns.map((column, position) => (
          <ColumnRow
            key={position}
            heading={
              table[layout.headerIndex]?.[position]?.trim() ||
              `Column ${position + 1}`
            }
            example={rows.find(row => row[position]?.trim())?.[position]}
            column={column}
            onChange={chosen => handleAssign(position, chosen)}
          />
        ))}
      </Card>
    </ScrollPage>
  );
}
