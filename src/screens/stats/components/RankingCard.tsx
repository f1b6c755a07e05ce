import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import type {SubjectKind} from '../../../domain/scope';
import type {Ranked} from '../../../storage/stats/readRanking';
import {SectionCard} from '../../../ui/SectionCard';
import {useFormat} from '../../../ui/useFormat';
import type {Topic} from '../routes';
import {SUBJECTS} from '../subjects';
import {useOpenSubject} from '../useOpenSubject';
import {MeterRow} from './MeterRow';

interface Props {
  title: string;
  kind: SubjectKind;
  rows: Ranked[];
  topic: Topic;
}

export function RankingCard({title, kind, rows, topic}: Props): ReactNode {
  const navigation = useNavigation();
  const format = useFormat();
  const openSubject = useOpenSubject(kind, topic.scope);
  const {many, unit} = SUBJECTS[kind];
  const [leader] = rows;
  if (!leader) {
    return null;
  }
  return (
    <SectionCard
      title={title}
      action={{
        label: 'See all',
        spoken: `See all ${many}`,
        onPress: () => navigation.navigate('Library', {kind, topic}),
      }}>
      <View>
        {rows.map((row, index) => (
          <MeterRow
            key={row.id}
            place={index + 1}
            name={row.name}
            detail={row.detail === topic.title ? null : row.detail}
            figure={format.count(row.count, unit)}
            share={row.count / leader.count}
            onPress={() => openSubject(row)}
          />
        ))}
      </View>
    </SectionCard>
  );
}
