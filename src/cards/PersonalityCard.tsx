import type {ReactNode} from 'react';
import {Circle, Path, Rect} from 'react-native-svg';
import type {Trait} from '../domain/sharing/personality';
import {periodLabel} from '../domain/period';
import type {IconName} from '../ui/Icon';
import {Emblem} from './kit/Badges';
import {Poster} from './kit/Poster';
import {At, repeat, star} from './kit/shapes';
import type {CardProps} from './kit/stage';
import {Label, Words} from './kit/Words';

const PAPER = '#F1E6D0';
const NAVY = '#221F4B';
const RUST = '#D2522B';

const TRAITS: Record<
  Trait,
  {
    title: string;
    icon: IconName;
    measure: string;
    tell(count: string, shows: string): string;
  }
> = {
  loyalist: {
    title: 'The Loyalist',
    icon: 'heart',
    measure: 'Repeats',
    tell: (count, shows) =>
      `${count} of my ${shows} were a return to someone I’d already seen.`,
  },
  scout: {
    title: 'The Scout',
    icon: 'telescope',
    measure: 'New acts',
    tell: (count, shows) =>
      `I walked into ${count} of ${shows} without knowing a single song.`,
  },
  clubRegular: {
    title: 'The Club Regular',
    icon: 'speaker',
    measure: 'Clubs',
    tell: (count, shows) =>
      `${count} of my ${shows} were in rooms where the ceiling sweats.`,
  },
  bigRoomFan: {
    title: 'The Big Room Fan',
    icon: 'stadium',
    measure: 'Big rooms',
    tell: (count, shows) =>
      `${count} of my ${shows} filled an arena or a stadium.`,
  },
  fieldDweller: {
    title: 'The Field Dweller',
    icon: 'tent',
    measure: 'Festivals',
    tell: (count, shows) =>
      `${count} of my ${shows} came with a festival wristband.`,
  },
  roamer: {
    title: 'The Roamer',
    icon: 'compass-rose',
    measure: 'Cities',
    tell: (count, shows) => `My ${shows} took me to ${count} different cities.`,
  },
  earlyBird: {
    title: 'The Early Bird',
    icon: 'bird',
    measure: 'Openers',
    tell: (count, shows) =>
      `I was there for the support act at ${count} of ${shows}.`,
  },
  ringleader: {
    title: 'The Ringleader',
    icon: 'account-group',
    measure: 'Company',
    tell: (count, shows) =>
      `I brought someone along to ${count} of my ${shows}.`,
  },
};

/** A tarot card. */
export function PersonalityCard({
  facts: {period, shows, strongest, runnersUp},
  format,
}: CardProps<'personality'>): ReactNode {
  const {title, icon, tell} = TRAITS[strongest.trait];
  return (
    <Poster
      paper={PAPER}
      ink={NAVY}
      over={<Emblem icon={icon} y={218} size={62} ink={PAPER} />}>
      <Path
        d="M16 622V182a164 164 0 0 1 328 0V622zM21 617V182a159 159 0 0 1 318 0V617z"
        fill="none"
        stroke={NAVY}
      />
      <Label text="My concert personality" y={96} />
      <Path d={star(180, 218, 104, 56, 12)} fill={RUST} />
      <Path
        d={star(180, 218, 88, 56, 12)}
        fill="#E5A53A"
        transform="rotate(15 180 218)"
      />
      <Circle
        cx={180}
        cy={218}
        r={60}
        fill={NAVY}
        stroke={PAPER}
        strokeWidth={6}
      />
      <Path
        d={
          star(56, 168, 9, 2.5, 4) +
          star(304, 168, 9, 2.5, 4) +
          star(66, 296, 6, 2, 4) +
          star(294, 296, 6, 2, 4) +
          repeat(5, index =>
            star(120 + index * 30, 586, 11 - 3 * Math.abs(index - 2), 2, 4),
          )
        }
        fill={NAVY}
      />
      <Words text={title} face="serif" y={352} width={290} size={50} />
      <Words
        text={tell(format.number(strongest.count), format.count(shows, 'show'))}
        face="serifItalic"
        y={402}
        width={270}
        height={46}
        size={18}
      />
      {[strongest, ...runnersUp].map(({trait, count}, index) => (
        <At key={trait} y={450 + index * 22}>
          <Label text={TRAITS[trait].measure} left={46} y={0} width={72} />
          <Rect
            x={124}
            y={-4}
            width={(152 * count) / shows}
            height={8}
            fill={RUST}
          />
          <Rect
            x={124}
            y={-4}
            width={152}
            height={8}
            fill="none"
            stroke={NAVY}
          />
          <Label
            text={`${Math.round((100 * count) / shows)}%`}
            right={314}
            y={0}
          />
        </At>
      ))}
      <Words
        text={periodLabel(period, format)}
        face="serifItalic"
        y={523}
        size={14}
      />
    </Poster>
  );
}
