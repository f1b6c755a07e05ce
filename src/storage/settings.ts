import sql from 'sql-template-tag';
import {tierAt, trialEndFrom, type Tier} from '../domain/access';
import {Refusal} from '../domain/Refusal';
import {defaultSettings, type Settings} from '../domain/settings';
import type {Diary} from './Diary';
import type {Change} from './records/Change';
import {putRows} from './sql';

export function readSettings(diary: Diary): Promise<Settings> {
  diary.knownSettings ??= querySettings(diary).catch(error => {
    diary.knownSettings = null;
    throw error;
  });
  return diary.knownSettings;
}

async function querySettings({db, services}: Diary): Promise<Settings> {
  const rows = await db.query<{name: string; value: string}>(
    sql`SELECT name, value FROM settings`,
  );
  const chosen = Object.fromEntries(
    rows.map(({name, value}) => [name, JSON.parse(value)]),
  );
  return {...defaultSettings(services.locale.currency), ...chosen};
}

export function stageSettings(
  change: Change,
  settings: Partial<Settings>,
): void {
  const rows = Object.entries(settings).map(([name, value]) => ({
    name,
    value: JSON.stringify(value),
  }));
  change.runLocally(putRows('settings', rows));
  change.touchesSettings = true;
}

/** Sets only those that have not been chosen on this device. */
export function fillSettings(
  change: Change,
  settings: Partial<Settings>,
): void {
  const statements = Object.entries(settings).map(
    ([name, value]) =>
      sql`INSERT OR IGNORE INTO settings (name, value) VALUES (${name}, ${JSON.stringify(value)})`,
  );
  change.runLocally(statements);
  change.touchesSettings = true;
}

export function saveSettings(
  diary: Diary,
  settings: Partial<Settings>,
): Promise<void> {
  return diary.write(change => stageSettings(change, settings));
}

export async function readTier(diary: Diary): Promise<Tier> {
  return tierAt(diary.services.clock.now(), await readSettings(diary));
}

export function startTrial(diary: Diary): Promise<void> {
  return diary.write(async change => {
    const {trialEndsAt} = await readSettings(diary);
    if (trialEndsAt) {
      throw new Refusal('unavailable', 'You’ve already had your free trial.');
    }
    stageSettings(change, {
      trialEndsAt: trialEndFrom(diary.services.clock.now()),
    });
  });
}
