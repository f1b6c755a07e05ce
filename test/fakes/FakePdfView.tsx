import {useEffect, useImperativeHandle} from 'react';
import type {PdfViewProps} from '../../src/services/tickets';

/** Every PDF has two pages, unless its name says that it is damaged. */
export function FakePdfView({uri, page, onLoad, onError, ref}: PdfViewProps) {
  useImperativeHandle(ref, () => ({
    capture: async () => ({uri: `${uri}/page-${page}.png`}),
  }));
  useEffect(
    () => (uri.includes('damaged') ? onError() : onLoad(2)),
    [uri, onLoad, onError],
  );
  return null;
}
