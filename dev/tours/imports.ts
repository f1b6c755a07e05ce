import {HISTORY_CSV, TICKET_TEXT} from '../../test/tickets';
import {pickFile, printTicket} from '../scripts/importSteps';
import type {Tour} from '../scripts/screens';

export const tour: Tour = async (app, snap) => {
  await app.open();
  await snap('empty-diary');
  await app.tap('Import');
  await snap('sources');

  await app.tap('Calendar scan');
  await snap('scan');
  await app.tap('Scan my calendar');
  await snap('scanning');
  await app.heading('Review').waitFor();
  await snap('scan-review');
  await app.choose(/^Maybe/);
  await snap('scan-maybe');
  await app.tap(/^Import \d/);
  await app.choose('Fan');
  await snap('save');
  await app.tap('Unlock unlimited shows');
  await app.tap('Start 14-day free trial');
  await app.tap('Save to my diary');
  await app.button('Import more').waitFor();
  await snap('done');
  await app.tap('Import more');

  await app.tap(/^Ticket e-mail/);
  await app.type('E-mail text', TICKET_TEXT);
  await snap('paste');
  await app.tap('Read it');
  await snap('draft');
  await app.tap('Close');
  await app.tap('Close');

  await pickFile(
    app,
    /^PDF/,
    'ticket.pdf',
    await printTicket(app, TICKET_TEXT, 'pdf'),
  );
  await app.button('Read this page').click({trial: true});
  await snap('pdf');
  await app.tap('Read this page');
  await snap('consent');
  await app.tap('Not now');
  await app.tap('Back');

  await pickFile(
    app,
    /^Spreadsheet/,
    'My gigs.csv',
    `${HISTORY_CSV.replace('17/06', '07/06')}\n05/06/2026,Alvvays,Troxy,London,,9,Ana`,
  );
  await snap('columns');
  await app.tap('Score: Rating');
  await snap('column-choice');
  await app.tap('Dismiss');
  await app.tap(/^Preview/);
  await snap('sheet-review');
  await app.choose(/^In your diary/);
  await snap('sheet-duplicate');
  await app.tap('Back');
  await app.tap('Back');

  await pickFile(app, /^Wallet pass/, 'ticket.pkpass', 'Not found');
  await app.button(/\d added/).scrollIntoViewIfNeeded();
  await snap('broken-file');
  await app.tap(/\d added/);
  await snap('undo');
  await app.tap('Keep it');

  await app.page.evaluate(() =>
    localStorage.setItem('conditions', '{"denied": ["calendar"]}'),
  );
  await app.tap('Calendar scan');
  await snap('denied');
  await app.tap('Back');
  await app.tap('Back');
  await snap('diary');
};
