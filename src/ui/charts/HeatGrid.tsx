import type {ReactNode} from 'react';
import {View} from 'react-native';
import Svg, {Rect} from 'react-native-svg';
import {useColors} from '../../theme/useTheme';

interface Props {
  /** How hot each square is, from 0 to 1, row by row. Null leaves a gap. */
  heats: (number | null)[];
  columns: number;
  rows: number;
}

const FAINTEST = 0.2;

/** The root keeps one festival from flattening every ordinary month. */
function opacityOf(heat: number): number {
  return FAINTEST + Math.sqrt(heat) * (1 - FAINTEST);
}

/** Fills its parent's width. The control around it carries the label. */
export function HeatGrid({heats, columns, rows}: Props): ReactNode {
  const colors = useColors();
  return (
    <View aria-hidden style={{aspectRatio: columns / rows}}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${columns} ${rows}`}>
        {heats.map(
          (heat, index) =>
            heat !== null && (
              <Rect
                key={index}
                x={index % columns}
                y={Math.floor(index / columns)}
                width={0.82}
                height={0.82}
                rx={0.22}
                fill={heat > 0 ? colors.accent : colors.border}
                opacity={heat > 0 ? opacityOf(heat) : 0.6}
              />
            ),
        )}
      </Svg>
    </View>
  );
}
