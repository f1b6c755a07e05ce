import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {periodLabel} from '../../../../domain/period';
import {useGetTopQuery} from '../../../../state/statsApi';
import type {Overview} from '../../../../storage/stats/readOverview';
import {space} from '../../../../theme/metrics';
import {Card} from '../../../../ui/Card';
import {LinkRow} from '../../../../ui/LinkRow';
import {useFormat} from '../../../../ui/useFormat';
import {useCardLock} from '../../../share/useCardLock';
import {useOpenCard} from '../../../share/useOpenCard';
import {RankingCard} from '../RankingCard';
import {HeatMapCard} from './HeatMapCard';
import {MixCards} from './MixCards';
import {OverTimeCard} from './OverTimeCard';
import {OverviewTiles} from './OverviewTiles';

export function OverviewPage({overview}: {overview: Overview}): ReactNode {
  const navigation = useNavigation();
  const {isLocked} = useCardLock();
  const openCard = useOpenCard();
  const {period, calendar} = overview;
  const topic = {title: periodLabel(period, useFormat()), scope: {period}};
  const {data: songs = []} = useGetTopQuery({kind: 'song', scope: topic.scope});

  return (
    <ScrollView contentContainerStyle={styles.page}>
      <OverviewTiles overview={overview} topic={topic} />
      <Card style={styles.link}>
        <LinkRow
          icon={isLocked('yearInReview') ? 'lock' : 'export-variant'}
          title="Share your recap"
          subtitle={`${topic.title}, on one card`}
          onPress={() => openCard({id: 'yearInReview', subject: period})}
        />
      </Card>
      <HeatMapCard period={period} counts={calendar} />
      <RankingCard
        title="Most seen"
        kind="artist"
        rows={overview.artists}
        topic={topic}
      />
      <OverTimeCard period={period} counts={calendar} />
      <RankingCard
        title="Favourite venues"
        kind="venue"
        rows={overview.venues}
        topic={topic}
      />
      <RankingCard
        title="Your crew"
        kind="companion"
        rows={overview.companions}
        topic={topic}
      />
      <RankingCard title="Most heard" kind="song" rows={songs} topic={topic} />
      <MixCards totals={overview.totals} topic={topic} />
      <Card style={styles.link}>
        <LinkRow
          icon="broom"
          title="Tidy up"
          subtitle="Rename and merge duplicates"
          onPress={() => navigation.navigate('TidyUp')}
        />
      </Card>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: {
    gap: space.md,
    paddingHorizontal: space.gutter,
    paddingTop: space.xs,
    paddingBottom: space.group,
  },
  link: {paddingVertical: space.sm},
});
