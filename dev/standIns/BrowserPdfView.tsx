import workerSrc from 'pdfjs-dist/build/pdf.worker.min.mjs?url';
import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useState,
  type ReactNode,
} from 'react';
import {Image, StyleSheet} from 'react-native';
import type {PdfViewProps} from '../../src/services/tickets';

interface DrawnPage {
  imageUri: string;
  pageCount: number;
}

async function drawPage(uri: string, pageNumber: number): Promise<DrawnPage> {
  const {getDocument, GlobalWorkerOptions} = await import('pdfjs-dist');
  GlobalWorkerOptions.workerSrc = workerSrc;
  const pdf = await getDocument(uri).promise;
  const page = await pdf.getPage(pageNumber);
  const viewport = page.getViewport({scale: 2});
  const canvas = Object.assign(document.createElement('canvas'), {
    width: viewport.width,
    height: viewport.height,
  });
  await page.render({
    canvasContext: canvas.getContext('2d') as CanvasRenderingContext2D,
    viewport,
  }).promise;
  const pageCount = pdf.numPages;
  await pdf.destroy();
  return {imageUri: canvas.toDataURL(), pageCount};
}

export function BrowserPdfView({
  uri,
  page,
  onLoad,
  onError,
  ref,
}: PdfViewProps): ReactNode {
  const [imageUri, setImageUri] = useState('');

  const show = useEffectEvent((drawing: Promise<DrawnPage>) =>
    drawing.then(drawn => {
      setImageUri(drawn.imageUri);
      onLoad(drawn.pageCount);
    }, onError),
  );
  useEffect(() => {
    show(drawPage(uri, page));
  }, [uri, page]);
  useImperativeHandle(ref, () => ({capture: async () => ({uri: imageUri})}));

  return imageUri ? (
    <Image
      aria-label={`Page ${page}`}
      source={{uri: imageUri}}
      resizeMode="contain"
      style={StyleSheet.absoluteFill}
    />
  ) : null;
}
