import {pickFile, printTicket} from '../../dev/scripts/importSteps';
import {aPass, aWorkbook, HISTORY_CSV, TICKET_TEXT} from '../tickets';
import {expect, test} from './fixtures';

test.beforeEach(async ({app}) => {
  await app.open();
  await app.tap('Import');
});

async function saveDraft(app) {
  await app.choose('Fan');
  await app.tap('Save show');
  await app.heading('Big Thief').waitFor();
  await app.tap('Back');
}

async function saveBatch(app, button = 'Save to my diary') {
  await app.tap(/^Import \d/);
  await app.choose('Fan');
  await app.tap(button);
  await app.tap('See your diary');
}

const SAVED_TICKET = /^Big Thief, Usher Hall · Edinburgh, .*24.* 2027/;

test('a calendar scan', async ({app}) => {
  await app.tap('Calendar scan');
  await app.tap('Scan my calendar');
  await saveBatch(app, 'Save only 10 shows');

  await expect(app.button(/^Alvvays, Troxy · London/)).toBeVisible();
});

test('a pasted e-mail', async ({app}) => {
  await app.tap(/^Ticket e-mail/);
  await app.type('E-mail text', TICKET_TEXT);
  await app.tap('Read it');
  await saveDraft(app);

  await expect(app.button(SAVED_TICKET)).toBeVisible();
});

test('a screenshot', async ({app}) => {
  await pickFile(
    app,
    /^Screenshot/,
    'a.png',
    await printTicket(app, TICKET_TEXT, 'png'),
  );
  await app.tap('Allow and read');
  await saveDraft(app);

  await expect(app.button(SAVED_TICKET)).toBeVisible();
});

test('a PDF', async ({app}) => {
  await pickFile(
    app,
    /^PDF/,
    'a.pdf',
    await printTicket(app, TICKET_TEXT, 'pdf'),
  );
  await app.tap('Read this page');
  await app.tap('Allow and read');
  await saveDraft(app);

  await expect(app.button(SAVED_TICKET)).toBeVisible();
});

const TICKET_FILES = {
  'ticket.pkpass': aPass(),
  'ticket.eml': `MIME-Version: 1.0\nContent-Type: text/html; charset=utf-8\n\n${TICKET_TEXT.replaceAll('\n', '<br>')}`,
};

for (const [name, content] of Object.entries(TICKET_FILES)) {
  test(`the file ${name}`, async ({app}) => {
    await pickFile(app, /^Wallet pass/, name, content);
    await saveDraft(app);

    await expect(app.button(SAVED_TICKET)).toBeVisible();
  });
}

const HISTORY_FILES = {
  'gigs.csv': HISTORY_CSV,
  'gigs.xlsx': aWorkbook([
    ['Artist', 'Date', 'Venue'],
    ['Low', '2018-11-03', 'Barbican'],
  ]),
  'gigs.ics':
    'BEGIN:VCALENDAR\nBEGIN:VEVENT\nDTSTART:20181103\nSUMMARY:Low at Barbican\nURL:https://songkick.com/1\nEND:VEVENT\nEND:VCALENDAR',
  'gigs.json': JSON.stringify([
    {eventDate: '03-11-2018', artist: {name: 'Low'}, venue: {name: 'Barbican'}},
  ]),
};

for (const [name, content] of Object.entries(HISTORY_FILES)) {
  test(`the file ${name}`, async ({app}) => {
    await pickFile(app, /^Spreadsheet/, name, content);
    if (/csv|xlsx/.test(name)) {
      await app.tap(/^Preview/);
    }
    await saveBatch(app);

    await expect(app.button(/^Low, Barbican.* 2018/)).toBeVisible();
  });
}

// Like a phone, a browser has no Buffer, and without one SheetJS decodes text another way.
test('a long workbook keeps its accents and scripts', async ({app}) => {
  const rows = Array.from({length: 250}, (_, index) => [
    `Björk & 米津 🎸 ${index}`,
    '2018-11-03',
  ]);

  await pickFile(
    app,
    /^Spreadsheet/,
    'gigs.xlsx',
    aWorkbook([['Artist', 'Date'], ...rows]),
  );
  await app.tap('Preview 250 rows');

  await expect(
    app.page.getByText('Björk & 米津 🎸 1', {exact: true}),
  ).toBeVisible();
});
