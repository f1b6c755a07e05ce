import {useNavigation} from '@react-navigation/native';
import {sumBy} from 'es-toolkit/math';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import type {Scope} from '../../../../domain/scope';
import {AppText} from '../../../../ui/AppText';
import {SectionCard} from '../../../../ui/SectionCard';
import {useFormat} from '../../../../ui/useFormat';
import type {Topic} from '../../routes';
import {MeterRow} from '../MeterRow';

interface Props {
  title: string;
  topic: Topic;
  footnote?: string;
  parts: {label: string; shows: number; scope: Scope; color?: string}[];
}

/** How the shows divide. Each bar is that part's share of them all. */
export function MixCard({title, topic, footnote, parts}: Props): ReactNode {
  const navigation = useNavigation();
  const format = useFormat();
  const total = sumBy(parts, part => part.shows);
  if (total === 0) {
    return null;
  }
  return (
    <SectionCard title={title}>
      <View>
        {parts
          .filter(part => part.shows > 0)
          .map(({label, shows, scope, color}) => (
            <MeterRow
              key={label}
              name={label}
              figure={format.count(shows, 'show')}
              share={shows / total}
              color={color}
              onPress={() =>
                navigation.navigate('Shows', {
                  title: `${label} · ${topic.title}`,
                  scope: {...topic.scope, ...scope},
                })
              }
            />
          ))}
      </View>
      {footnote ? (
        <AppText variant="caption" tone="secondary">
          {footnote}
        </AppText>
      ) : null}
    </SectionCard>
  );
}
