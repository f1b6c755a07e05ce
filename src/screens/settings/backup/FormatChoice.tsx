import type {ReactNode} from 'react';
import {View} from 'react-native';
import type {ExportFormat} from '../../../storage/backup/exportDiary';
import {Icon, type IconName} from '../../../ui/Icon';
import {ListRow} from '../../../ui/ListRow';
import {Touchable} from '../../../ui/Touchable';

const FORMATS: {
  format: ExportFormat;
  icon: IconName;
  title: string;
  subtitle: string;
}[] = [
  {
    format: 'zip',
    icon: 'folder-zip-outline',
    title: 'Full backup',
    subtitle: 'A .zip file with all your shows, plans and photos',
  },
  {
    format: 'json',
    icon: 'code-json',
    title: 'Backup without photos',
    subtitle: 'A smaller .json file, which other programs can read',
  },
  {
    format: 'csv',
    icon: 'table',
    title: 'Spreadsheet',
    subtitle: 'A .csv file with a row for each show. No photos or plans',
  },
];

interface Props {
  value: ExportFormat;
  onChange(format: ExportFormat): void;
}

export function FormatChoice({value, onChange}: Props): ReactNode {
  return (
    <View role="radiogroup" aria-label="Kind of file">
      {FORMATS.map(({format, ...row}) => (
        <Touchable
          key={format}
          role="radio"
          aria-label={`${row.title}, ${row.subtitle}`}
          aria-checked={format === value}
          onPress={() => onChange(format)}>
          <ListRow
            {...row}
            trailing={
              format === value ? (
                <Icon name="radiobox-marked" tone="accent" />
              ) : (
                <Icon name="radiobox-blank" tone="secondary" />
              )
            }
          />
        </Touchable>
      ))}
    </View>
  );
}
