import type {ScreensOf} from '../../navigation/routes';
import type {PickedFile} from '../../services/files';
import type {Batch, Spreadsheet} from '../../state/readInput';
import type {PastImport} from '../../storage/imports/saveImport';
import {CalendarScanScreen} from './CalendarScanScreen';
import {ImportColumnsScreen} from './ImportColumnsScreen';
import {ImportDoneScreen} from './ImportDoneScreen';
import {ImportReviewScreen} from './ImportReviewScreen';
import {ImportScreen} from './ImportScreen';
import {PasteTicketScreen} from './PasteTicketScreen';
import {PdfTicketScreen} from './PdfTicketScreen';

export type ImportRoutes = {
  /** `incomingUrl` announces something that another app opened in this one. */
  Import: {incomingUrl: string} | undefined;
  CalendarScan: undefined;
  PasteTicket: undefined;
  PdfTicket: {file: PickedFile};
  ImportColumns: {sheet: Spreadsheet};
  /** `finishedKeys` names the candidates that were saved one by one, through the form. */
  ImportReview: {batch: Batch; finishedKeys?: string[]};
  ImportDone: {done: PastImport};
};

export const importScreens: ScreensOf<ImportRoutes> = {
  Import: () => ImportScreen,
  CalendarScan: () => CalendarScanScreen,
  PasteTicket: () => PasteTicketScreen,
  PdfTicket: () => PdfTicketScreen,
  ImportColumns: () => ImportColumnsScreen,
  ImportReview: () => ImportReviewScreen,
  ImportDone: () => ImportDoneScreen,
};
