import type {ReactNode} from 'react';
import type {ScreenProps} from '../../navigation/routes';
import {AppText} from '../../ui/AppText';
import {BannerPage} from '../../ui/BannerPage';
import {Button} from '../../ui/Button';
import {Card} from '../../ui/Card';
import {LiveStatusToggle} from '../reminders/LiveStatusToggle';
import {OtherVersions} from '../settings/sync/OtherVersions';
import {ConcertActions} from './components/detail/ConcertActions';
import {ConcertBanner} from './components/detail/ConcertBanner';
import {ConcertFacts} from './components/detail/ConcertFacts';
import {ConcertLinks} from './components/detail/ConcertLinks';
import {ConcertTags} from './components/detail/ConcertTags';
import {PhotosSection} from './components/detail/PhotosSection';
import {SetlistSections} from './components/detail/SetlistSections';
import {WithConcert} from './components/WithConcert';

export function ConcertScreen({
  navigation,
  route,
}: ScreenProps<'Concert'>): ReactNode {
  return (
    <WithConcert concertId={route.params.concertId}>
      {concert => (
        <BannerPage
          title={concert.artist}
          banner={<ConcertBanner concert={concert} />}
          actions={<ConcertActions concert={concert} />}
          pinned={
            <Button
              label="Share stub"
              icon="ticket-confirmation-outline"
              onPress={() =>
                navigation.navigate('Stub', {concertId: concert.id})
              }
            />
          }>
          <ConcertTags concert={concert} />
          {concert.moodNote !== null && (
            <Card>
              <AppText selectable>{concert.moodNote}</AppText>
            </Card>
          )}
          <OtherVersions concert={concert} />
          <ConcertFacts concert={concert} />
          <LiveStatusToggle concert={concert} />
          <ConcertLinks concert={concert} />
          <PhotosSection photos={concert.photos} />
          <SetlistSections concert={concert} />
        </BannerPage>
      )}
    </WithConcert>
  );
}
