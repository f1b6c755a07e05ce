import {labelNamed, leadingLabel, type Label} from '../words/labels';
import {VENUE_WORD} from '../words/places';
import {isPlainTalk} from '../words/plainWords';
import {SHOP_TALK} from '../words/ticketPhrases';

const OF_NAMES: Label[] = ['artist', 'event', 'support', 'venue', 'city'];

interface Row {
  label: Label;
  name: string;
  value: string;
}

/** A form read across has only a space after each label. Its date shows that it is one, and the others then get their colons. */
export function markBareLabels(texts: string[]): string[] {
  const rows = texts.map(rowOf);
  const isForm = rows.some(
    row => row?.label === 'date' && /\d/.test(row.value),
  );
  return texts.map((text, index) => {
    const row = rows[index];
    return isForm && row && labelsName(row)
      ? `${row.name}: ${row.value}`
      : text;
  });
}

function rowOf(text: string): Row | undefined {
  const words = text.split(' ');
  for (const count of [3, 2, 1]) {
    const name = words.slice(0, count).join(' ');
    const value = words.slice(count).join(' ');
    const label = labelNamed(name);
    if (label) {
      return /[:?]$/.test(name) ? undefined : {label, name, value};
    }
  }
  return undefined;
}

/** In "Sala Faro" the label is part of the name, and "Event Details" is a heading. */
function labelsName({label, name, value}: Row): boolean {
  return (
    OF_NAMES.includes(label) &&
    /^[\p{Lu}\p{Lo}\d]/u.test(value) &&
    !VENUE_WORD.test(name) &&
    !SHOP_TALK.test(value) &&
    !leadingLabel(value) &&
    !isPlainTalk(value)
  );
}
