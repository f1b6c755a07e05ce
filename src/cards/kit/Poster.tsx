import {use, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg from 'react-native-svg';
import {CARD, InkContext, StageContext, type Frame} from './stage';
import {Label} from './Words';

interface Props {
  paper: string;
  /** For words that name no other. */
  ink: string;
  markInk?: string;
  /** Layers and photos beneath the drawing. */
  under?: ReactNode;
  /** Badges and emblems above it. */
  over?: ReactNode;
  /** SVG shapes. */
  children: ReactNode;
}

/** The base of every card. It adds the Loud Years mark. */
export function Poster({
  paper,
  ink,
  markInk,
  under,
  over,
  children,
}: Props): ReactNode {
  return (
    <InkContext value={ink}>
      <View style={[StyleSheet.absoluteFill, {backgroundColor: paper}]}>
        {under}
        <Layer>
          {children}
          <Label
            text="Loud Years"
            y={551}
            size={9}
            tracking={0.34}
            ink={markInk}
          />
        </Layer>
        {over}
      </View>
    </InkContext>
  );
}

/** A drawing that fills its parent, which lies at `frame` on the grid. Touches pass through to the photo beneath. */
export function Layer({
  frame: {x, y, width, height} = CARD,
  children,
}: {
  frame?: Frame;
  children: ReactNode;
}): ReactNode {
  const {scale} = use(StageContext);
  return (
    <View style={[StyleSheet.absoluteFill, styles.untouchable]}>
      <Svg
        width={width * scale}
        height={height * scale}
        viewBox={`${x} ${y} ${width} ${height}`}>
        {children}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({untouchable: {pointerEvents: 'none'}});
