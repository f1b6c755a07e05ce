import type {ReactNode} from 'react';
import type {ConcertDraft, ConcertSource} from '../../../../domain/concert';
import {listInWords} from '../../../../domain/words';
import {Notice} from '../../../../ui/Notice';

const SOURCE_NAMES: Record<Exclude<ConcertSource, 'manual'>, string> = {
  calendar: 'calendar',
  email: 'e-mail',
  screenshot: 'picture',
  pdf: 'PDF',
  pass: 'wallet pass',
  history: 'file',
};
const ESSENTIALS = ['artist', 'venue', 'date'] as const;

/** Says where a draft came from, and what that did not tell. */
export function ImportedNotice({
  prefill,
}: {
  prefill: Partial<ConcertDraft>;
}): ReactNode {
  const {source = 'manual'} = prefill;
  if (source === 'manual') {
    return null;
  }
  const missing = ESSENTIALS.filter(field => !prefill[field]);
  const origin = `your ${SOURCE_NAMES[source]}`;
  return (
    <Notice
      tone="accent"
      message={
        missing.length === 0
          ? `Read from ${origin}. Check it, then save.`
          : `Couldn’t find the ${listInWords(missing)} in ${origin}. Fill in the rest here.`
      }
    />
  );
}
