import {StackActions, useNavigation, useRoute} from '@react-navigation/native';
import {useRef, useState, type ReactNode} from 'react';
import type {Concert} from '../../../../domain/concert';
import type {ScreenProps} from '../../../../navigation/routes';
import {useServices} from '../../../../services/ServicesContext';
import {
  useMergeIntoConcertMutation,
  useSaveConcertMutation,
} from '../../../../state/diaryApi';
import type {SaveRequest} from '../../../../storage/concerts/saveConcert';
import {useSheet} from '../../../../ui/useSheet';
import {endImportOn} from '../../../import/endImportOn';
import {useOpenPaywall} from '../../../paywall/PaywallProvider';
import type {ConcertFormResult} from './concertFormValues';
import {DuplicateSheet} from './DuplicateSheet';

interface ConcertSaver {
  save(result: ConcertFormResult): Promise<void>;
  isSaving: boolean;
  error: string | undefined;
  /** Render this anywhere in the form. */
  duplicatePrompt: ReactNode;
}

/** Takes a valid form to the saved show's page, by way of the paywall or the duplicate prompt if need be. */
export function useConcertSaver(
  concert: Concert | undefined,
  allowLeaving: () => void,
): ConcertSaver {
  const navigation = useNavigation();
  const {endsImport, finishedKeys} =
    useRoute<ScreenProps<'ConcertForm'>['route']>().params;
  const {randomId} = useServices();
  const openPaywall = useOpenPaywall();
  const sheet = useSheet();
  const [saveConcert, saving] = useSaveConcertMutation();
  const [mergeIntoConcert, merging] = useMergeIntoConcertMutation();
  const [target] = useState(() => ({
    id: concert?.id ?? randomId(),
    original: concert,
  }));
  const [clash, setClash] = useState<{
    request: SaveRequest;
    existing: Concert;
  } | null>(null);
  const hasLeft = useRef(false);

  const leaveFor = (concertId: string): void => {
    if (hasLeft.current) {
      return;
    }
    hasLeft.current = true;
    allowLeaving();
    if (target.original) {
      navigation.dispatch(StackActions.pop());
    } else if (finishedKeys) {
      navigation.dispatch(
        StackActions.popTo('ImportReview', {finishedKeys}, {merge: true}),
      );
    } else {
      const openShow = endsImport ? endImportOn : StackActions.replace;
      navigation.dispatch(openShow('Concert', {concertId}));
    }
  };

  const send = async (request: SaveRequest): Promise<void> => {
    const {data, error} = await saveConcert(request);
    if (data?.status === 'saved') {
      leaveFor(request.id);
    } else if (data) {
      setClash({request, existing: data.existing});
      sheet.open();
    } else if (error.code === 'freeLimit') {
      openPaywall('concerts', () => send(request));
    }
  };

  const merge = async (id: string, {draft}: SaveRequest): Promise<void> => {
    const {error} = await mergeIntoConcert({id, draft});
    if (!error) {
      leaveFor(id);
    }
  };

  return {
    save: result => send({...target, ...result}),
    isSaving: saving.isLoading || merging.isLoading,
    error: (saving.error ?? merging.error)?.message,
    duplicatePrompt: clash && (
      <DuplicateSheet
        sheet={sheet}
        existing={clash.existing}
        // Merging one saved show into another would throw away whatever the two disagree on.
        onMerge={
          target.original
            ? undefined
            : () => merge(clash.existing.id, clash.request)
        }
        onKeepBoth={() => send({...clash.request, keepBoth: true})}
        onSkip={() => leaveFor(clash.existing.id)}
      />
    ),
  };
}
