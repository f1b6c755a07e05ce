import type {ReactNode} from 'react';
import {useSettings} from '../../state/settingsApi';
import {ListRow} from '../../ui/ListRow';
import {ScrollPage} from '../../ui/ScrollPage';
import {RowGroup} from './components/RowGroup';
import {StatusCard} from './components/StatusCard';

export function PrivacyScreen(): ReactNode {
  const {syncEnabled, searchArtistsOnline} = useSettings();
  return (
    <ScrollPage title="Privacy">
      <StatusCard
        icon="shield-lock-outline"
        tone="success"
        title="Your diary is yours"
        detail="It lives on this device. There is no account, no tracking and no advertising."
      />
      <RowGroup title="Only when you ask">
        <ListRow
          icon="cloud-lock-outline"
          title={`Cloud sync is ${syncEnabled ? 'on' : 'off'}`}
          subtitle="Shows and photos are encrypted before they leave. Our server sees sizes, times and your network address, and cannot read the rest."
        />
        <ListRow
          icon="web"
          title={`Online artist search is ${searchArtistsOnline ? 'on' : 'off'}`}
          subtitle="It sends our server what you type in an artist field, with no link to your diary. Searches are not logged."
        />
        <ListRow
          icon="map-outline"
          title="Maps"
          subtitle="Opening a map loads it from Apple or Google, who see the area that you look at."
        />
        <ListRow
          icon="text-recognition"
          title="Reading screenshots"
          subtitle="Google’s software reads the text on this device, and may report usage figures to Google. You’re asked first."
        />
      </RowGroup>
      <RowGroup title="Never kept">
        <ListRow
          icon="barcode-off"
          title="Tickets and calendar events"
          subtitle="Only the show is saved. Barcodes, order numbers and the original text are not."
        />
        <ListRow
          icon="map-marker-off-outline"
          title="Where a photo was taken"
          subtitle="Location data is removed as each photo is added."
        />
      </RowGroup>
    </ScrollPage>
  );
}
