import {useEffect, useRef, useState, type ReactNode} from 'react';
import {View} from 'react-native';
import type {ScreenProps} from '../../navigation/routes';
import {useServices} from '../../services/ServicesContext';
import type {PdfViewHandle} from '../../services/tickets';
import {radius, space} from '../../theme/metrics';
import {themedStyles} from '../../theme/useTheme';
import {AppText} from '../../ui/AppText';
import {BarHeader} from '../../ui/BarHeader';
import {Button} from '../../ui/Button';
import {EmptyState} from '../../ui/EmptyState';
import {Notice} from '../../ui/Notice';
import {PinnedBar} from '../../ui/PinnedBar';
import {RoundButton} from '../../ui/RoundButton';
import {Screen} from '../../ui/Screen';
import {useImporter} from './useImporter';

export function PdfTicketScreen({
  navigation,
  route,
}: ScreenProps<'PdfTicket'>): ReactNode {
  const {file} = route.params;
  const styles = useStyles();
  const {filePicker, PdfView} = useServices();
  const importer = useImporter();
  const view = useRef<PdfViewHandle>(null);
  const [page, setPage] = useState(1);
  const [pageCount, setPageCount] = useState(0);
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(
    () =>
      navigation.addListener('beforeRemove', () => filePicker.discard(file)),
    [navigation, filePicker, file],
  );

  const handleRead = (): void => {
    view.current?.capture().then(
      picture => importer.read({kind: 'picture', source: 'pdf', file: picture}),
      () => setHasFailed(true),
    );
  };

  if (hasFailed) {
    return (
      <Screen>
        <BarHeader title="PDF ticket" />
        <EmptyState
          picture="file-alert-outline"
          title="This PDF won’t open"
          message="It may be damaged or locked with a password. A screenshot of the ticket works too.">
          <Button label="Choose another way" onPress={navigation.goBack} />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <Screen>
      <BarHeader title="PDF ticket" />
      <AppText variant="secondary" tone="secondary" style={styles.hint}>
        Show the part with the artist and the date. Zoom in if the print is
        small.
      </AppText>
      <View style={styles.frame}>
        <PdfView
          ref={view}
          uri={file.uri}
          page={page}
          onLoad={setPageCount}
          onPageChange={setPage}
          onError={() => setHasFailed(true)}
        />
      </View>
      <PinnedBar>
        <Notice message={importer.error} />
        {pageCount > 1 && (
          <View style={styles.pager}>
            <RoundButton
              icon="chevron-left"
              label="Previous page"
              disabled={page === 1}
              onPress={() => setPage(page - 1)}
            />
            <AppText variant="label">
              Page {page} of {pageCount}
            </AppText>
            <RoundButton
              icon="chevron-right"
              label="Next page"
              disabled={page === pageCount}
              onPress={() => setPage(page + 1)}
            />
          </View>
        )}
        <Button
          icon="text-recognition"
          label="Read this page"
          disabled={pageCount === 0}
          isBusy={importer.isReading}
          onPress={handleRead}
        />
      </PinnedBar>
      {importer.consentPrompt}
    </Screen>
  );
}

const useStyles = themedStyles(colors => ({
  hint: {paddingHorizontal: space.gutter, textAlign: 'center'},
  frame: {
    flex: 1,
    overflow: 'hidden',
    marginHorizontal: space.gutter,
    marginVertical: space.md,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  pager: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
}));
