import type {Unsubscribe} from '../../src/services/device';

export class Listeners<Value = void> {
  private readonly listeners = new Set<(value: Value) => void>();

  add = (listener: (value: Value) => void): Unsubscribe => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  notify(value: Value): void {
    this.listeners.forEach(listener => listener(value));
  }
}
