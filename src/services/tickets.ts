import type {ComponentType, Ref} from 'react';
import type {PickedFile, TemporaryFile} from './files';

export interface TextRecognizer {
  /** The lines of text in an image, from the top down. It runs on the device. */
  recognize(imageUri: string): Promise<string>;
}

export interface PdfViewHandle {
  /** A temporary image of what is on screen. */
  capture(): Promise<TemporaryFile>;
}

export interface PdfViewProps {
  uri: string;
  /** From 1. */
  page: number;
  onLoad(pageCount: number): void;
  onPageChange(page: number): void;
  onError(): void;
  ref: Ref<PdfViewHandle>;
}

export type PdfView = ComponentType<PdfViewProps>;

export type Delivery =
  {kind: 'file'; file: PickedFile} | {kind: 'text'; text: string};

export interface Inbox {
  /** What another app opened in or shared to this one, given the address that announced it. A file is a temporary copy. */
  collect(url: string): Promise<Delivery | null>;
}
