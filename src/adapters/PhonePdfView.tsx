import {
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import {StyleSheet, View} from 'react-native';
import Pdf, {type PdfRef} from 'react-native-pdf';
import {captureRef} from 'react-native-view-shot';
import type {PdfViewProps} from '../services/tickets';

/** The library only draws a PDF. Its text is read from a picture of the page. */
export function PhonePdfView({
  uri,
  page,
  onLoad,
  onPageChange,
  onError,
  ref,
}: PdfViewProps): ReactNode {
  const frame = useRef<View>(null);
  const pdf = useRef<PdfRef>(null);
  const [firstPage] = useState(page);
  const shownPage = useRef(page);

  // Pages are turned by command: Android reloads the document, even in mid-swipe, whenever a prop changes.
  useEffect(() => {
    if (page !== shownPage.current) {
      shownPage.current = page;
      pdf.current?.setPage(page);
    }
  }, [page]);

  const handlePageChange = (shown: number): void => {
    shownPage.current = shown;
    onPageChange(shown);
  };

  useImperativeHandle(ref, () => ({
    async capture() {
      const path = await captureRef(frame, {format: 'png', result: 'tmpfile'});
      // iOS gives a bare path.
      return {uri: path.startsWith('file://') ? path : `file://${path}`};
    },
  }));

  return (
    <View ref={frame} collapsable={false} style={styles.fill}>
      <Pdf
        ref={pdf}
        source={{uri}}
        page={firstPage}
        trustAllCerts={false}
        enablePaging
        onLoadComplete={count => onLoad(count)}
        onPageChanged={handlePageChange}
        onError={onError}
        style={styles.fill}
      />
    </View>
  );
}

const styles = StyleSheet.create({fill: {flex: 1}});
