import {useRef, useState} from 'react';
import type {SetlistSong} from '../../../../domain/concert';
import {tidyName} from '../../../../domain/names';
import type {Performance} from '../../../../domain/setlist';

/** A song may repeat, so each row has a key of its own to be dragged by. */
export interface SongRow extends SetlistSong {
  key: string;
}

interface SetlistRows {
  /** The rows of the act being edited. */
  rows: SongRow[];
  setRows(rows: SongRow[]): void;
  append(songs: SetlistSong[]): void;
  /** Every act's setlist as it stands, without rows whose title was erased. */
  edited: Performance[];
}

export function useSetlistRows(
  performances: Performance[],
  actIndex: number,
): SetlistRows {
  const lastKey = useRef(0);
  const toRows = (songs: SetlistSong[]): SongRow[] =>
    songs.map(song => ({...song, key: String(++lastKey.current)}));
  const [rowsByAct, setRowsByAct] = useState(() =>
    performances.map(({songs}) => toRows(songs)),
  );

  const rows = rowsByAct[actIndex] ?? [];
  const setRows = (newRows: SongRow[]): void =>
    setRowsByAct(all =>
      all.map((old, index) => (index === actIndex ? newRows : old)),
    );

  return {
    rows,
    setRows,
    append: songs => setRows([...rows, ...toRows(songs)]),
    edited: performances.map(({artist}, index) => ({
      artist,
      songs: (rowsByAct[index] ?? [])
        .map(({title, isEncore, isCover}) => ({
          title: tidyName(title),
          isEncore,
          isCover,
        }))
        .filter(song => song.title !== ''),
    })),
  };
}
