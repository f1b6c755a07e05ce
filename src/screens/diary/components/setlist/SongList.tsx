import {useRef, useState, type ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import DraggableFlatList from 'react-native-draggable-flatlist';
import type {FlatList} from 'react-native-gesture-handler';
import {space} from '../../../../theme/metrics';
import {MenuSheet, type MenuItem} from '../../../../ui/MenuSheet';
import {useSheet} from '../../../../ui/useSheet';
import {SongRowView} from './SongRowView';
import type {SongRow} from './useSetlistRows';

export function SongList({
  rows,
  onChange,
}: {
  rows: SongRow[];
  onChange(rows: SongRow[]): void;
}): ReactNode {
  const list = useRef<FlatList<SongRow>>(null);
  const shownCount = useRef(rows.length);
  const menu = useSheet();
  const [menuKey, setMenuKey] = useState<string>();
  const menuRow = rows.find(row => row.key === menuKey);

  const update = (row: SongRow, changes: Partial<SongRow>): void =>
    onChange(
      rows.map(other => (other.key === row.key ? {...row, ...changes} : other)),
    );

  const menuItems = (row: SongRow): (MenuItem | false)[] => {
    const index = rows.indexOf(row);
    const others = rows.filter(other => other !== row);
    const moveTo = (place: number): void =>
      onChange([...others.slice(0, place), row, ...others.slice(place)]);
    return [
      {
        title: row.isEncore ? 'Not an encore' : 'Mark as encore',
        icon: 'hand-clap',
        onPress: () => update(row, {isEncore: !row.isEncore}),
      },
      {
        title: row.isCover ? 'Not a cover' : 'Mark as cover',
        icon: 'account-music',
        onPress: () => update(row, {isCover: !row.isCover}),
      },
      index > 0 && {
        title: 'Move up',
        icon: 'arrow-up',
        onPress: () => moveTo(index - 1),
      },
      index < others.length && {
        title: 'Move down',
        icon: 'arrow-down',
        onPress: () => moveTo(index + 1),
      },
      {
        title: 'Remove song',
        icon: 'trash-can-outline',
        tone: 'warning',
        onPress: () => onChange(others),
      },
    ];
  };

  const revealAddedSongs = (): void => {
    if (rows.length > shownCount.current) {
      list.current?.scrollToEnd({animated: false});
    }
    shownCount.current = rows.length;
  };

  return (
    <>
      <DraggableFlatList
        ref={list}
        data={rows}
        keyExtractor={row => row.key}
        onDragEnd={({data}) => onChange(data)}
        onContentSizeChange={revealAddedSongs}
        initialNumToRender={30}
        keyboardShouldPersistTaps="handled"
        containerStyle={styles.list}
        contentContainerStyle={styles.rows}
        renderItem={({item, drag, isActive}) => (
          <SongRowView
            song={item}
            number={rows.findIndex(row => row.key === item.key) + 1}
            isDragged={isActive}
            onDrag={drag}
            onRetitle={title => update(item, {title})}
            onOpenMenu={() => {
              setMenuKey(item.key);
              menu.open();
            }}
          />
        )}
      />
      <MenuSheet
        sheet={menu}
        title={menuRow?.title ?? ''}
        items={menuRow ? menuItems(menuRow) : []}
      />
    </>
  );
}

const styles = StyleSheet.create({
  list: {flex: 1},
  rows: {paddingHorizontal: space.gutter},
});
