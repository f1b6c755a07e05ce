import {StackActions, useNavigation} from '@react-navigation/native';
import {useRef, type ReactNode} from 'react';
import {useServices} from '../../services/ServicesContext';
import {
  useAllowTextRecognitionMutation,
  useReadInputMutation,
} from '../../state/importApi';
import type {ImportInput, NextStep, Picture} from '../../state/readInput';
import {useSheet} from '../../ui/useSheet';
import {useAddConcert} from '../diary/useAddConcert';
import {RecognitionConsentSheet} from './components/RecognitionConsentSheet';

interface Importer {
  read(input: ImportInput): Promise<void>;
  isReading: boolean;
  error: string | undefined;
  /** Render this anywhere in the screen. */
  consentPrompt: ReactNode;
}

/** Reads text, a picture or a file, and opens whichever screen comes next for it. */
export function useImporter(): Importer {
  const navigation = useNavigation();
  const {filePicker} = useServices();
  const addConcert = useAddConcert();
  const sheet = useSheet();
  const [readInput, reading] = useReadInputMutation();
  const [allowTextRecognition, allowing] = useAllowTextRecognitionMutation();
  const waitingPicture = useRef<Picture>(null);

  const take = (next: NextStep): unknown => {
    switch (next.step) {
      case 'edit':
        return addConcert(next.prefill, {endsImport: true});
      case 'review':
        return navigation.dispatch(
          StackActions.push('ImportReview', {batch: next.batch}),
        );
      case 'matchColumns':
        return navigation.dispatch(
          StackActions.push('ImportColumns', {sheet: next.sheet}),
        );
      case 'choosePage':
        return navigation.dispatch(
          StackActions.push('PdfTicket', {file: next.file}),
        );
      case 'consent':
        waitingPicture.current = next.picture;
        return sheet.open();
    }
  };

  const read = async (input: ImportInput): Promise<void> => {
    const {data} = await readInput(input);
    if (data && navigation.isFocused()) {
      take(data);
    }
  };

  const handleAnswer = (isAllowed: boolean): void =>
    sheet.closeThen(async () => {
      const picture = waitingPicture.current;
      if (picture) {
        const mayRead = isAllowed && !(await allowTextRecognition()).error;
        await (mayRead ? read(picture) : filePicker.discard(picture.file));
      }
    });

  return {
    read,
    isReading: reading.isLoading,
    error: (reading.error ?? allowing.error)?.message,
    consentPrompt: (
      <RecognitionConsentSheet
        {...sheet.props}
        onDismiss={() => handleAnswer(false)}
        onAllow={() => handleAnswer(true)}
      />
    ),
  };
}
