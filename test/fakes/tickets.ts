import type {Delivery, Inbox, TextRecognizer} from '../../src/services/tickets';

export class FakeTextRecognizer implements TextRecognizer {
  /** What the next picture says. Null is a picture that cannot be opened. */
  text: string | null = '';
  readonly urisRead: string[] = [];

  async recognize(imageUri: string): Promise<string> {
    this.urisRead.push(imageUri);
    if (this.text === null) {
      throw new Error('Could not decode the image.');
    }
    return this.text;
  }
}

export class FakeInbox implements Inbox {
  waiting: Delivery | null = null;

  async collect(): Promise<Delivery | null> {
    const delivery = this.waiting;
    this.waiting = null;
    return delivery;
  }
}
