import {useImperativeHandle, useRef, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import Pdf from 'react-native-pdf';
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
        source={{uri}}
        page={page}
        trustAllCerts={false}
        enablePaging
        onLoadComplete={count => onLoad(count)}
        onPageChanged={shown => onPageChange(shown)}
        onError={onError}
        style={styles.fill}
      />
    </View>
  );
}

const styles = StyleSheet.create({fill: {flex: 1}});
