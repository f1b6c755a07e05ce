import type {Clock, Lifecycle, Links, Network} from '../../src/services/device';
import {Listeners} from './Listeners';

/** Stands still at the moment that it was set to. Set to null, it follows the real time. */
export class FakeClock implements Clock {
  private readonly ticks = new Listeners();
  private moment: Date | null;

  constructor(moment: Date | null) {
    this.moment = moment;
  }

  now = (): Date => this.moment ?? new Date();
  onTick = this.ticks.add;

  set(moment: Date | null): void {
    this.moment = moment;
    this.tick();
  }

  tick(): void {
    this.ticks.notify();
  }
}

export class FakeLifecycle implements Lifecycle {
  private readonly returns = new Listeners();

  onForeground = this.returns.add;

  comeForward(): void {
    this.returns.notify();
  }
}

export class FakeNetwork implements Network {
  private readonly changes = new Listeners();
  private online = true;

  isOnline = (): boolean => this.online;
  onChange = this.changes.add;

  setOnline(online: boolean): void {
    this.online = online;
    this.changes.notify();
  }
}

export class FakeLinks implements Links {
  private readonly incoming = new Listeners<string>();
  launchUrl: string | null = null;
  hasOpenedSettings = false;

  initial = async (): Promise<string | null> => this.launchUrl;
  onIncoming = this.incoming.add;
  openSystemSettings = async (): Promise<void> => {
    this.hasOpenedSettings = true;
  };

  receive(url: string): void {
    this.incoming.notify(url);
  }
}
