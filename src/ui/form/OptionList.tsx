import {partition, uniq} from 'es-toolkit/array';
import {useState, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {matchKey} from '../../domain/names';
import {AppText} from '../AppText';
import {Icon} from '../Icon';
import {ListRow} from '../ListRow';
import {SearchBox} from './SearchBox';

export interface Option {
  value: string | null;
  label: string;
  /** Other words that find it. */
  keywords?: string[];
}

interface Props {
  listOptions(): Option[];
  value: string | null;
  onPick(value: string | null): void;
}

/** A searchable list, for a sheet. */
export function OptionList({listOptions, value, onPick}: Props): ReactNode {
  const [options] = useState(() => chosenFirst(listOptions(), value));
  const [search, setSearch] = useState('');
  const matches = matching(options, search);

  return (
    <>
      <SearchBox
        label="Search the list"
        placeholder="Search"
        value={search}
        onChange={setSearch}
      />
      <View style={styles.list}>
        {matches.map(option => (
          <ListRow
            key={option.label}
            title={option.label}
            trailing={
              option.value === value && <Icon name="check" tone="accent" />
            }
            onPress={() => onPick(option.value)}
          />
        ))}
        {matches.length === 0 && (
          <AppText tone="secondary">
            Nothing matches. Try another spelling.
          </AppText>
        )}
      </View>
    </>
  );
}

function chosenFirst(options: Option[], value: string | null): Option[] {
  return partition(options, option => option.value === value).flat();
}

/** Labels that start as typed come first, then keywords that do. */
function matching(options: Option[], search: string): Option[] {
  const typed = matchKey(search);
  const where = (isMatch: (key: string) => boolean): Option[] =>
    options.filter(({label, keywords = []}) =>
      [label, ...keywords].map(matchKey).some(isMatch),
    );
  return uniq([
    ...options.filter(({label}) => matchKey(label).startsWith(typed)),
    ...where(key => key.startsWith(typed)),
    ...where(key => key.includes(typed)),
  ]);
}

const styles = StyleSheet.create({list: {minHeight: 320}});
