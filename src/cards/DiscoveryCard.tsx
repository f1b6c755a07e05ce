import type {ReactNode} from 'react';
import {G, Path, Rect} from 'react-native-svg';
import {joinKnown} from '../domain/words';
import {Badges} from './kit/Badges';
import {Poster} from './kit/Poster';
import {At, disc, repeat} from './kit/shapes';
import type {CardProps} from './kit/stage';
import {Label, Words} from './kit/Words';

const INK = '#161513';
const RED = '#D6221C';
const NEWSPRINT = '#F1EDE2';

/** A tabloid's front page. */
export function DiscoveryCard({
  facts: find,
  format,
}: CardProps<'discovery'>): ReactNode {
  const {openedFor, firstVenue, headlinedLargeAt, isGraduated} = find;
  const outlook = isGraduated
    ? 'They made it big. Told you so.'
    : 'Arenas, surely. You read it here first.';
  const columns = [
    {
      date: format.date(find.firstSeenAsSupport),
      story: `${joinKnown([openedFor ? `Opening for ${openedFor}` : 'Opening', firstVenue], ' at ')}.`,
      beams: 1,
      rows: 1,
    },
    {
      date: headlinedLargeAt ? format.date(headlinedLargeAt) : 'And then',
      story: headlinedLargeAt ? `Headlining ${find.graduationVenue}.` : outlook,
      beams: 5,
      rows: 4,
    },
  ];
  return (
    <Poster
      paper="#2346C8"
      ink={INK}
      markInk="#FFFFFF"
      over={
        <Badges
          badges={[
            {
              kind: 'sawThemFirst',
              label: isGraduated ? 'Saw them first' : 'One to watch',
            },
          ]}
          y={520}
        />
      }>
      <Path
        d={repeat(16 * 28, dot =>
          disc(
            (dot % 16) * 24,
            Math.floor(dot / 16) * 24,
            2 + Math.abs(Math.floor(dot / 16) - 13) / 2,
          ),
        )}
        fill="#1A38AA"
      />
      <Rect
        x={26}
        y={72}
        width={312}
        height={446}
        fill="#CFCABB"
        transform="rotate(3 180 300)"
      />
      <G transform="rotate(-1.5 180 300)">
        <Rect x={22} y={76} width={316} height={444} fill={NEWSPRINT} />
        <Words text="The Early Edition" face="serif" y={105} size={35} />
        <Rect x={36} y={130} width={288} height={20} fill={RED} />
        <Label text="Exclusive: fan turned up early" y={140} ink="#FFFFFF" />
        <Words
          text="I saw them first"
          face="poster"
          y={181}
          width={290}
          size={48}
        />
        <Path d="M36 211h288M36 296h288M180 306V500" stroke={INK} />
        <Words
          text={find.name}
          face="poster"
          y={254}
          width={288}
          height={78}
          size={72}
          ink={RED}
        />
        {columns.map(({date, story, beams, rows}, column) => (
          <At key={column} x={36 + column * 152}>
            <Rect y={306} width={136} height={92} fill={INK} />
            <Path
              d={repeat(
                beams,
                beam =>
                  `M${68 + (beam - (beams - 1) / 2) * 24} 306l18 ${rows > 1 ? 54 : 70}h-36z`,
              )}
              fill={NEWSPRINT}
              opacity={0.85}
            />
            <At y={rows > 1 ? 338 : 354}>
              <Path d={`${disc(68, 0, 3.5)}M64 5h8l1 17h-10z`} fill={RED} />
            </At>
            <Path
              fill={NEWSPRINT}
              d={
                rows > 1
                  ? repeat(rows * 18, head =>
                      disc(
                        6 +
                          (head % 18) * 7.1 +
                          (Math.floor(head / 18) % 2) * 3.5,
                        368 + Math.floor(head / 18) * 8,
                        2.5,
                      ),
                    )
                  : disc(40, 388, 4) + disc(72, 389, 4) + disc(100, 387, 4)
              }
            />
            <Label text={date} left={0} y={412} width={136} ink={RED} />
            <Words
              text={story}
              face="serif"
              left={0}
              y={460}
              width={136}
              height={78}
              size={18}
            />
          </At>
        ))}
      </G>
    </Poster>
  );
}
