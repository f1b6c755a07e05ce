import type {ReactNode} from 'react';
import {G, Path, Rect} from 'react-native-svg';
import {joinKnown} from '../domain/words';
import {Poster} from './kit/Poster';
import {repeat} from './kit/shapes';
import type {CardProps} from './kit/stage';
import {Label, Words} from './kit/Words';

const INK = '#141416';
const RED = '#D3271E';
const SONGS_IN_ONE_COLUMN = 14;
const MOST_LINES = 44;

/** The sheet that was taped to the stage floor. */
export function SetlistCard({
  facts: show,
  format,
}: CardProps<'setlist'>): ReactNode {
  const {setlist} = show;
  const songs =
    setlist.length > MOST_LINES
      ? [
          ...setlist.slice(0, MOST_LINES - 1),
          {
            title: `and ${setlist.length - MOST_LINES + 1} more`,
            isEncore: false,
          },
        ]
      : setlist;
  const isSplit = songs.length > SONGS_IN_ONE_COLUMN;
  const rows = isSplit ? Math.ceil(songs.length / 2) : songs.length;
  const rowHeight = Math.min(72, 292 / rows);
  const top = 352 - (rows * rowHeight) / 2;
  return (
    <Poster paper="#1D1C1F" ink={INK} markInk="#FFFFFF">
      <Path
        d={repeat(
          6,
          board =>
            `M${board * 66 + 14} 0v640m0 -${40 + ((board * 230) % 590)}h66`,
        )}
        stroke="#0B0B0C"
        strokeWidth={2}
      />
      <Path
        d="M-10 50C90 -10 190 90 280 30S350 200 345 380S400 620 250 598S90 560 -10 630"
        fill="none"
        stroke="#FF6B2C"
        strokeWidth={6}
      />
      <G transform="rotate(-2 180 310)">
        <Rect x={32} y={88} width={296} height={440} fill="#FBFAF5" />
        <Words
          text={show.artist}
          face="poster"
          y={134}
          width={250}
          height={54}
          size={42}
        />
        <Words
          text={joinKnown([show.place, format.date(show.date)])}
          caps
          y={176}
          width={256}
          height={26}
          size={11}
        />
        <Path
          d="M52 196q130 -5 256 0"
          fill="none"
          stroke={INK}
          strokeWidth={3}
          strokeLinecap="round"
        />
        {songs.map(({title, isEncore}, index) => (
          <Words
            key={index}
            text={title}
            face="poster"
            left={isSplit ? 52 + Math.floor(index / rows) * 132 : undefined}
            y={top + ((index % rows) + 0.5) * rowHeight}
            width={isSplit ? 122 : 256}
            height={rowHeight - 2}
            size={Math.min(isSplit ? 17 : 40, rowHeight * 0.76)}
            ink={isEncore ? RED : INK}
          />
        ))}
        <Label
          text={joinKnown([
            format.count(setlist.length, 'song'),
            songs.some(song => song.isEncore) && 'encore in red',
          ])}
          y={512}
          size={8}
        />
      </G>
      {[
        [40, 98, -38],
        [316, 88, 36],
        [44, 526, 42],
        [324, 518, -40],
      ].map(([x, y, degrees], index) => (
        <Path
          key={index}
          d="M-34 -12h68l-3 6l3 6l-3 6l3 6h-68l3 -6l-3 -6l3 -6z"
          fill={index % 3 ? '#FF3D9A' : '#D7FF3B'}
          transform={`translate(${x} ${y}) rotate(${degrees})`}
        />
      ))}
    </Poster>
  );
}
