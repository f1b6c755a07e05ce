import type {Billing} from './billing';
import type {CalendarSource} from './calendar';
import type {CardServices} from './cards';
import type {DatabaseFile} from './database';
import type {
  Clock,
  DateTimePicker,
  Lifecycle,
  Links,
  Locale,
  Network,
} from './device';
import type {FilePicker} from './files';
import type {MapView} from './map';
import type {PhotoFiles, PhotoPicker} from './photos';
import type {ReminderServices} from './reminders';
import type {Inbox, PdfView, TextRecognizer} from './tickets';

/** What the layers below the screens need from the device. */
export interface CoreServices {
  billing: Billing;
  calendar: CalendarSource;
  clock: Clock;
  databaseFile: DatabaseFile;
  filePicker: FilePicker;
  inbox: Inbox;
  lifecycle: Lifecycle;
  links: Links;
  locale: Locale;
  network: Network;
  photoFiles: PhotoFiles;
  photoPicker: PhotoPicker;
  /** A random UUID. */
  randomId(): string;
  reminders: ReminderServices;
  textRecognizer: TextRecognizer;
}

/** An entry point builds this and hands it to `App`. It adds the views that only a phone can draw. */
export interface Services extends CoreServices {
  cards: CardServices;
  DateTimePicker: DateTimePicker;
  /** Null in an Android build that has no map key. */
  MapView: MapView | null;
  PdfView: PdfView;
}
