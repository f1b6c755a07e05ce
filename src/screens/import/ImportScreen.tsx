import {useEffect, useEffectEvent, useState, type ReactNode} from 'react';
import type {ScreenProps} from '../../navigation/routes';
import {useServices} from '../../services/ServicesContext';
import {Icon, type IconName} from '../../ui/Icon';
import {ListRow} from '../../ui/ListRow';
import {Notice} from '../../ui/Notice';
import {PermissionNotice} from '../../ui/PermissionNotice';
import {SectionCard} from '../../ui/SectionCard';
import {CalendarBanner} from './components/CalendarBanner';
import {RecentImports} from './components/RecentImports';
import {ScrollPage} from '../../ui/ScrollPage';
import {useImporter} from './useImporter';

const PHOTOS_DENIED =
  'Loud Years isn’t allowed to see your photos. Allow it in system settings, or paste the ticket’s text.';
const PICK_FAILED =
  'That could not be opened. If it is in the cloud, download it first and try again.';

export function ImportScreen({
  navigation,
  route,
}: ScreenProps<'Import'>): ReactNode {
  const {filePicker, photoPicker} = useServices();
  const importer = useImporter();
  const [pickProblem, setPickProblem] = useState<'denied' | 'failed' | null>(
    null,
  );
  const incomingUrl = route.params?.incomingUrl;

  const readIncoming = useEffectEvent((url: string) =>
    importer.read({kind: 'incoming', url}),
  );
  useEffect(() => {
    if (incomingUrl) {
      readIncoming(incomingUrl);
    }
  }, [incomingUrl]);

  const pickFile = async (): Promise<void> => {
    const file = await filePicker.pick();
    if (file) {
      await importer.read({kind: 'file', file});
    }
  };
  const pickScreenshot = async (): Promise<void> => {
    const pick = await photoPicker.pick(1);
    if (pick.status === 'denied') {
      setPickProblem('denied');
    } else if (pick.uris[0]) {
      await importer.read({
        kind: 'picture',
        source: 'screenshot',
        file: {uri: pick.uris[0]},
      });
    }
  };
  const start = (pick: () => Promise<void>): void => {
    setPickProblem(null);
    pick().catch(() => setPickProblem('failed'));
  };

  const status = (): ReactNode => {
    if (importer.isReading) {
      return <Notice tone="accent" message="Reading it on this phone…" />;
    }
    if (pickProblem === 'denied') {
      return <PermissionNotice message={PHOTOS_DENIED} />;
    }
    const error = pickProblem ? PICK_FAILED : importer.error;
    return error && <Notice message={error} />;
  };

  return (
    <ScrollPage title="Import" footer={status()}>
      <CalendarBanner onPress={() => navigation.navigate('CalendarScan')} />
      <SectionCard title="One ticket">
        <SourceRow
          icon="cellphone-screenshot"
          title="Screenshot"
          subtitle="Or a photo of a paper stub"
          onPress={() => start(pickScreenshot)}
        />
        <SourceRow
          icon="email-outline"
          title="Ticket e-mail"
          subtitle="Paste its text"
          onPress={() => navigation.navigate('PasteTicket')}
        />
        <SourceRow
          icon="wallet-outline"
          title="Wallet pass"
          subtitle="A .pkpass file"
          onPress={() => start(pickFile)}
        />
        <SourceRow
          icon="file-document-outline"
          title="PDF or saved e-mail"
          subtitle=".pdf, .eml or .html"
          onPress={() => start(pickFile)}
        />
      </SectionCard>
      <SectionCard title="Your whole history">
        <SourceRow
          icon="table-large"
          title="Spreadsheet"
          subtitle="Excel, CSV or TSV, in any layout"
          onPress={() => start(pickFile)}
        />
        <SourceRow
          icon="archive-outline"
          title="Another app’s export"
          subtitle="Concert Archives, setlist.fm or .ics"
          onPress={() => start(pickFile)}
        />
        <SourceRow
          icon="backup-restore"
          title="Loud Years backup"
          subtitle="A .zip or .json file"
          onPress={() => navigation.navigate('Restore')}
        />
      </SectionCard>
      <RecentImports />
      {importer.consentPrompt}
    </ScrollPage>
  );
}

function SourceRow(props: {
  icon: IconName;
  title: string;
  subtitle: string;
  onPress(): void;
}): ReactNode {
  return (
    <ListRow
      {...props}
      trailing={<Icon name="chevron-right" tone="secondary" />}
    />
  );
}
