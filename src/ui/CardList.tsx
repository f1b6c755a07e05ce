import {FlashList} from '@shopify/flash-list';
import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {space} from '../theme/metrics';
import {LabelledDivider} from './LabelledDivider';

interface Props<Item> {
  items: Item[];
  keyOf(item: Item, index: number): string;
  renderItem(item: Item, index: number): ReactNode;
  /** A divider with this label starts each run of items that share it. */
  groupOf?(item: Item): string;
  header?: ReactNode;
  whenEmpty?: ReactElement;
}

export function CardList<Item>({
  items,
  keyOf,
  renderItem,
  groupOf,
  header,
  whenEmpty,
}: Props<Item>): ReactNode {
  const {bottom} = useSafeAreaInsets();
  if (whenEmpty && items.length === 0) {
    return whenEmpty;
  }

  const renderRow = ({
    item,
    index,
  }: {
    item: Item;
    index: number;
  }): ReactElement => {
    const group = groupOf?.(item);
    const previous = items[index - 1];
    const startsGroup = !previous || groupOf?.(previous) !== group;
    return (
      <View style={styles.row}>
        {group && startsGroup ? <LabelledDivider label={group} /> : null}
        {renderItem(item, index)}
      </View>
    );
  };
  return (
    <FlashList
      data={items}
      keyExtractor={keyOf}
      renderItem={renderRow}
      ListHeaderComponent={
        header ? <View style={styles.header}>{header}</View> : null
      }
      maintainVisibleContentPosition={{disabled: true}}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{
        paddingHorizontal: space.gutter,
        paddingBottom: bottom + space.group,
      }}
    />
  );
}

const styles = StyleSheet.create({
  header: {gap: space.md, paddingVertical: 5},
  row: {gap: space.xs, paddingVertical: 5},
});
