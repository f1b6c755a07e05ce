import type {ReactNode} from 'react';
import {Path} from 'react-native-svg';
import {precisionOf} from '../domain/dates';
import {ALL_TIME, periodLabel} from '../domain/period';
import {PhotoWindow} from './kit/PhotoWindow';
import {unitOf} from './kit/phrases';
import {Poster} from './kit/Poster';
import {At, Wash} from './kit/shapes';
import type {CardProps} from './kit/stage';
import {Label, Words} from './kit/Words';

const YELLOW = '#FFE36B';

/** The period in lights, over the user's photo. */
export function YearInReviewCard({
  facts,
  photos,
  format,
}: CardProps<'yearInReview'>): ReactNode {
  const {period, totals} = facts;
  const figures: [number, string][] = [
    [totals.shows, 'show'],
    [totals.artists, 'artist'],
    totals.songs > 0 ? [totals.songs, 'song'] : [totals.venues, 'venue'],
  ];
  const highlights = [
    ['Most seen', facts.artist],
    ['Second home', facts.venue],
    ['Best night', facts.bestNight],
  ].filter(([, name]) => name);
  return (
    <Poster
      paper="#45197F"
      ink="#FFFFFF"
      under={<PhotoWindow photo={photos[0]} />}>
      <Wash
        colors={['#E8341C', '#5E1150', '#22094D']}
        opacities={[0.62, 0.55, 0.8]}
      />
      <At y={(3 - highlights.length) * 22}>
        <Label
          text={`My ${period === ALL_TIME ? 'life' : precisionOf(period)} in live music`}
          left={28}
          y={96}
          size={12}
        />
        <Words
          text={periodLabel(period, format)}
          face="poster"
          left={26}
          y={182}
          width={310}
          height={156}
          size={156}
          ink={YELLOW}
        />
        {figures
          .filter(([count]) => count > 0)
          .map(([count, unit], index) => (
            <At key={unit} x={28 + index * 104}>
              <Words
                text={format.number(count)}
                face="poster"
                left={0}
                y={292}
                width={92}
                size={46}
              />
              <Label text={unitOf(count, unit)} left={1} y={326} size={11} />
            </At>
          ))}
        {highlights.map(([title, name], index) => (
          <At key={title} y={350 + index * 60}>
            <Path d="M28 0h304" stroke="#FFFFFF66" />
            <Label text={title} left={28} y={14} ink={YELLOW} />
            <Words
              text={name}
              face="serif"
              left={28}
              y={38}
              height={36}
              size={25}
            />
          </At>
        ))}
      </At>
    </Poster>
  );
}
