import {use, type ReactNode} from 'react';
import {Platform} from 'react-native';
import {Text, TSpan} from 'react-native-svg';
import {FONTS} from '../../theme/typography';
import {fitText, LEADING, type Face} from './fitText';
import {CARD, InkContext} from './stage';

/** Greek, Cyrillic, Chinese, Japanese and Korean. */
const NOT_IN_OUR_FACES = /[\u0370-\u052f\u3040-\ud7af]/;
/** Hebrew, Arabic, and the scripts of South and South-East Asia. */
const JOINED_OR_RIGHT_TO_LEFT = /[\u0590-\u109f\u1780-\u17ff]/;

export interface WordsProps {
  text: string | null | undefined;
  /** The left edge. Without this or `right`, the text is centred on `x`. */
  left?: number;
  right?: number;
  x?: number;
  /** The middle of the box. */
  y: number;
  width?: number;
  /** One line, unless given. */
  height?: number;
  size: number;
  /** The poster face is set in capitals unless this says otherwise. */
  face?: Face;
  caps?: boolean;
  tracking?: number;
  ink?: string;
}

/** Text that always stays inside its box. */
export function Words({
  text,
  left,
  right,
  x = CARD.width / 2,
  y,
  width = 300,
  size: largest,
  height = largest,
  face = 'mono',
  caps = face === 'poster',
  tracking = 0,
  ink,
}: WordsProps): ReactNode {
  const usualInk = use(InkContext);
  if (!text) {
    return null;
  }
  const {size, lines} = fitText(caps ? text.toUpperCase() : text, {
    face,
    size: largest,
    width,
    height,
    tracking,
  });
  const capHeight = size * (face === 'poster' ? 0.86 : 0.68);
  const edge = right === undefined ? 'middle' : 'end';
  // The phone's own face draws these letters, and is too thin beside ours.
  const isThickened = face !== 'mono' && NOT_IN_OUR_FACES.test(text);
  const boxLeft = left ?? (right === undefined ? x - width / 2 : right - width);
  // Android places SVG letters one by one, left to right, unless it is given a box to lay the line out in.
  const isBoxed =
    Platform.OS === 'android' && JOINED_OR_RIGHT_TO_LEFT.test(text);
  return lines.map((line, index) => (
    <Text
      key={index}
      x={isBoxed ? boxLeft : (left ?? right ?? x)}
      y={y + capHeight / 2 + (index - (lines.length - 1) / 2) * size * LEADING}
      textAnchor={left === undefined ? edge : 'start'}
      fontFamily={FONTS[face]}
      fontSize={size}
      letterSpacing={tracking * size}
      fill={ink ?? usualInk}
      stroke={isThickened ? (ink ?? usualInk) : 'none'}
      strokeWidth={size * (face === 'poster' ? 0.045 : 0.03)}>
      {isBoxed ? <TSpan inlineSize={width}>{line}</TSpan> : line}
    </Text>
  ));
}

/** Small tracked capitals. */
export function Label(
  props: Omit<WordsProps, 'size'> & {size?: number},
): ReactNode {
  return <Words face="monoBold" caps size={10} tracking={0.12} {...props} />;
}
