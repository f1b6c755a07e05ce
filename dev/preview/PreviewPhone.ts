import {millisecondsInMinute} from 'date-fns/constants';
import {clear} from 'idb-keyval';
import {trialEndFrom, type Tier} from '../../src/domain/access';
import {Diary} from '../../src/storage/Diary';
import {readSettings, saveSettings} from '../../src/storage/settings';
import {loadSample} from '../sample/loadSample';
import {browserReminderServices} from '../standIns/browserReminderServices';
import {createStandIns, type StandIns} from '../standIns/createStandIns';
import {
  isDenied,
  keepConditions,
  readConditions,
  type Conditions,
} from './conditions';
import {drawStagePhoto} from './drawStagePhoto';

/** The stand-in phone, with the levers that the panel pulls. */
export class PreviewPhone {
  readonly services: StandIns;

  static async switchOn(): Promise<PreviewPhone> {
    const phone = new PreviewPhone(await createStandIns());
    const {billing, clock, lifecycle} = phone.services;

    const applyConditions = (): void => phone.setConditions(readConditions());
    applyConditions();
    window.addEventListener('online', applyConditions);
    window.addEventListener('offline', applyConditions);
    window.addEventListener('focus', () => lifecycle.comeForward());
    setInterval(() => clock.tick(), millisecondsInMinute);

    // The pretend store remembers a purchase by asking the diary. If that cannot be opened, the app will say so.
    const settings = await Diary.open(phone.services).then(
      readSettings,
      () => null,
    );
    billing.isSubscriber = settings?.isSubscriber ?? false;
    return phone;
  }

  private constructor(services: StandIns) {
    this.services = services;
  }

  setConditions(conditions: Conditions): void {
    keepConditions(conditions);
    browserReminderServices.permission.answer = isDenied('notifications')
      ? 'denied'
      : 'granted';
    this.services.clock.set(
      conditions.moment ? new Date(conditions.moment) : null,
    );
    this.services.network.setOnline(navigator.onLine && !conditions.isOffline);
  }

  async loadSample(): Promise<void> {
    await loadSample(await Diary.open(this.services), drawStagePhoto);
  }

  async setTier(tier: Tier): Promise<void> {
    const {billing, clock} = this.services;
    billing.isSubscriber = tier === 'subscriber';
    await saveSettings(await Diary.open(this.services), {
      isSubscriber: billing.isSubscriber,
      trialEndsAt: tier === 'trial' ? trialEndFrom(clock.now()) : null,
    });
  }

  /** As when another app opens a file in this one. */
  async receiveFile(): Promise<void> {
    const {filePicker, inbox, links} = this.services;
    const file = await filePicker.pick();
    if (file) {
      inbox.waiting = {kind: 'file', file};
      links.receive('content://another.app/file');
    }
  }

  async erase(): Promise<void> {
    localStorage.clear();
    await clear();
  }
}
