import {sum} from 'es-toolkit/math';
import type {ReactNode} from 'react';
import {Circle, G, Path, Rect} from 'react-native-svg';
import {periodLabel} from '../domain/period';
import {TIER_LABELS} from '../domain/venue';
import {TIER_COLORS} from '../theme/colors';
import {Poster} from './kit/Poster';
import {At, disc, repeat} from './kit/shapes';
import type {CardProps} from './kit/stage';
import {Label, Words} from './kit/Words';

const INK = '#16130F';
const CREAM = '#F6EBD3';
const WALL = '#19A7A0';
const HEIGHTS = [50, 60, 70, 82, 96];

/** A speaker stack that grows from club to stadium. A size not yet visited is only an outline. */
export function LadderCard({
  facts: {period, rungs},
  format,
}: CardProps<'ladder'>): ReactNode {
  const climbed = rungs.filter(rung => rung.shows > 0).length;
  return (
    <Poster paper={WALL} ink={CREAM}>
      <Path
        d={repeat(7, wave => disc(180, 400, 130 + wave * 52))}
        fill="none"
        stroke="#3FBDB3"
        strokeWidth={22}
      />
      <Rect y={530} width={360} height={110} fill={INK} />
      <Path
        d="M320 530C380 640 230 560 190 600S40 570 -10 615"
        fill="none"
        stroke={CREAM}
        strokeWidth={3}
      />
      <Words
        text="Club to stadium"
        face="poster"
        y={110}
        width={316}
        size={48}
        ink={INK}
      />
      <Label
        text={`${climbed} of ${rungs.length} sizes · ${periodLabel(period, format)}`}
        y={149}
        size={11}
        ink={INK}
      />
      {rungs.map(({tier, shows, venue}, index) => {
        const height = (HEIGHTS[index] ?? 0) - 3;
        const width = 176 + index * 37;
        const cone = height / 2 - 7;
        const ink = shows > 0 ? CREAM : INK;
        const words = {x: width / 2, width: width - 2 * height - 4, ink};
        return (
          <At
            key={tier}
            x={180 - width / 2}
            y={172 + sum(HEIGHTS.slice(0, index)) + height / 2}>
            <Rect
              y={-height / 2}
              width={width}
              height={height}
              rx={7}
              fill={shows > 0 ? INK : '#7FD6CD'}
              stroke={ink}
              strokeWidth={1.5}
              strokeDasharray={shows > 0 ? undefined : '5 4'}
            />
            {[height / 2, width - height / 2].map(x => (
              <G key={x}>
                <Circle
                  cx={x}
                  r={cone}
                  fill={shows > 0 ? TIER_COLORS[tier] : 'none'}
                  stroke={ink}
                  strokeWidth={1.5}
                />
                <Circle cx={x} r={cone * 0.78} fill="#00000033" />
              </G>
            ))}
            <Circle
              cx={width - height / 2}
              r={cone * 0.36}
              fill={INK}
              stroke="#00000044"
              strokeWidth={cone * 0.4}
            />
            <Words
              text={format.number(shows)}
              face="poster"
              x={height / 2}
              y={0}
              width={cone * 1.35}
              size={cone}
              ink={ink}
            />
            <Words
              text={TIER_LABELS[tier]}
              face="poster"
              y={-height * 0.17}
              size={height * 0.4}
              {...words}
            />
            <Words
              text={venue ?? 'Still to come'}
              y={height * 0.26}
              height={height * 0.34}
              size={9 + index}
              {...words}
            />
          </At>
        );
      })}
    </Poster>
  );
}
