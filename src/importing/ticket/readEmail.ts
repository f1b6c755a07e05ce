import {extract} from 'letterparser';
import {dayOf} from '../../domain/dates';
import {joinKnown} from '../../domain/words';
import type {FoundShow, ReadContext} from '../found';
import {checkPageSize, parseOrRefuse} from '../limits';
import {isHtml, textOfHtml} from '../text/plainText';
import {readMarkup} from './readMarkup';
import {readTicketText} from './readTicketText';

/** A saved message, as opposed to a pasted one that merely starts with "From:". */
export function isMimeMessage(text: string): boolean {
  const [head = ''] = text.split(/\r?\n\r?\n/, 1);
  return (
    /^[\w-]+:/.test(head) && /^(?:mime-version|content-type):/im.test(head)
  );
}

/** Reads pasted text, a web page or a saved message. */
export function readEmail(text: string, context: ReadContext): FoundShow[] {
  if (!isMimeMessage(text)) {
    return readBody(text, '', context);
  }
  const mail = parseOrRefuse('e-mail', () => extract(text));
  const hasDate = mail.date && !Number.isNaN(mail.date.getTime());
  const heading = joinKnown(
    [
      hasDate && mail.date && `Sent: ${dayOf(mail.date)}`,
      mail.subject && `Subject: ${mail.subject}`,
    ],
    '\n',
  );
  // Either part can lack the show. A name alone, which the subject gives, does not overrule a page about something else.
  const fromHtml = readBody(mail.html ?? '', heading, context);
  const fromText = readBody(mail.text ?? '', heading, context);
  return essentialsIn(fromText) > Math.max(1, essentialsIn(fromHtml)) ||
    !mail.html
    ? fromText
    : fromHtml;
}

function readBody(
  body: string,
  heading: string,
  context: ReadContext,
): FoundShow[] {
  if (!isHtml(body)) {
    return readTicketText(`${heading}\n${body}`, context);
  }
  checkPageSize(body);
  const printed = readTicketText(`${heading}\n${textOfHtml(body)}`, context);
  return (
    parseOrRefuse('page', () => readMarkup(body))?.map(marked => ({
      ...printed.find(
        show => !show.date || !marked.date || show.date === marked.date,
      ),
      ...marked,
    })) ?? printed
  );
}

function essentialsIn([show]: FoundShow[]): number {
  return [show?.artist, show?.date, show?.venue].filter(Boolean).length;
}
