import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {joinKnown} from '../../../../domain/words';
import {useMarkGraduatedMutation} from '../../../../state/statsApi';
import type {Discovery} from '../../../../storage/stats/readDiscoveries';
import {LinkRow} from '../../../../ui/LinkRow';
import {Notice} from '../../../../ui/Notice';
import {SwitchRow} from '../../../../ui/SwitchRow';
import {useFormat} from '../../../../ui/useFormat';

/** The show that they opened, then the show that graduated them or else a switch to say so by hand. */
export function DiscoveryStory({discovery}: {discovery: Discovery}): ReactNode {
  const navigation = useNavigation();
  const format = useFormat();
  const [markGraduated, {error}] = useMarkGraduatedMutation();
  const {artistId, openedFor, graduationShowId, headlinedLargeAt} = discovery;
  return (
    <View>
      <LinkRow
        title={openedFor ? `Opened for ${openedFor}` : 'Opened the show'}
        subtitle={joinKnown([
          format.date(discovery.firstSeenAsSupport),
          discovery.firstVenue,
        ])}
        onPress={() =>
          navigation.navigate('Concert', {concertId: discovery.firstShowId})
        }
      />
      {graduationShowId && headlinedLargeAt ? (
        <LinkRow
          tone="gold"
          title={`Headlined ${discovery.graduationVenue}`}
          subtitle={format.date(headlinedLargeAt)}
          onPress={() =>
            navigation.navigate('Concert', {concertId: graduationShowId})
          }
        />
      ) : (
        <SwitchRow
          title="They made it big"
          value={discovery.isGraduated}
          onChange={isMarked => markGraduated({artistId, isMarked})}
        />
      )}
      <Notice message={error?.message} />
    </View>
  );
}
