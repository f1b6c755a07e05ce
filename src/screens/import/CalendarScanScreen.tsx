import {useState, type ReactNode} from 'react';
import {
  USUAL_YEARS_BACK,
  YEARS_AHEAD,
} from '../../importing/calendar/scanWindows';
import {AppText} from '../../ui/AppText';
import {Button} from '../../ui/Button';
import {Card} from '../../ui/Card';
import {ChoiceChips} from '../../ui/ChoiceChips';
import {Field} from '../../ui/form/Field';
import {ListRow} from '../../ui/ListRow';
import {Notice} from '../../ui/Notice';
import {SwitchRow} from '../../ui/SwitchRow';
import {useFormat} from '../../ui/useFormat';
import {CalendarDenied} from './components/CalendarDenied';
import {ScanProgressBar} from './components/ScanProgressBar';
import {ScrollPage} from '../../ui/ScrollPage';
import {useCalendarScan} from './useCalendarScan';

const SPANS = [1, 5, USUAL_YEARS_BACK, 25];

export function CalendarScanScreen(): ReactNode {
  const format = useFormat();
  const scan = useCalendarScan();
  const [yearsBack, setYearsBack] = useState(USUAL_YEARS_BACK);
  const [includeReviewed, setIncludeReviewed] = useState(false);

  const handleScan = (): Promise<void> =>
    scan.start({yearsBack, includeReviewed});

  if (scan.isDenied && !scan.progress) {
    return <CalendarDenied onRetry={handleScan} />;
  }

  const footer = scan.progress ? (
    <>
      <ScanProgressBar progress={scan.progress} />
      <Button kind="secondary" label="Cancel" onPress={scan.cancel} />
    </>
  ) : (
    <>
      <Notice message={scan.error} />
      {scan.fruitlessEventCount !== undefined && (
        <Notice
          tone="accent"
          message={`No new shows among ${format.count(scan.fruitlessEventCount, 'event')}. Try going further back, or include what you skipped.`}
        />
      )}
      <Button
        icon="calendar-search"
        label="Scan my calendar"
        isBusy={scan.isAsking}
        onPress={handleScan}
      />
    </>
  );

  return (
    <ScrollPage title="Calendar scan" footer={footer}>
      <AppText role="heading" variant="sheetTitle">
        Find your shows
      </AppText>
      <Field
        label="How far back?"
        hint={`The next ${YEARS_AHEAD} years are always included.`}>
        <ChoiceChips
          wrapsEvenly
          label="How far back?"
          choices={SPANS.map(value => ({
            value,
            label: format.count(value, 'year'),
          }))}
          value={yearsBack}
          onChange={setYearsBack}
        />
      </Field>
      <SwitchRow
        title="Include events I skipped"
        value={includeReviewed}
        onChange={setIncludeReviewed}
      />
      <Card>
        <ListRow
          icon="ticket-outline"
          title="Spots your tickets"
          subtitle="From Ticketmaster, DICE, AXS, Eventim and dozens more"
        />
        <ListRow
          icon="check-all"
          title="You choose what goes in"
          subtitle="Nothing is added until you accept it"
        />
        <ListRow
          icon="shield-lock-outline"
          title="Stays on this phone"
          subtitle="Your phone will ask for access. The calendar is only read, never changed."
        />
      </Card>
    </ScrollPage>
  );
}
