import type {ReactNode} from 'react';
import {AppText} from '../../../ui/AppText';
import {Button} from '../../../ui/Button';
import {Sheet, type SheetProps} from '../../../ui/Sheet';

interface Props extends Omit<SheetProps, 'title' | 'children'> {
  onAllow(): void;
}

export function RecognitionConsentSheet({onAllow, ...sheet}: Props): ReactNode {
  return (
    <Sheet {...sheet} title="Read text in pictures?">
      <AppText tone="secondary">
        Loud Years uses Google’s text reader, which runs on this phone. Your
        picture and its text stay here, but the reader may send Google usage
        figures and details of your device.
      </AppText>
      <Button label="Allow and read" onPress={onAllow} />
      <Button kind="secondary" label="Not now" onPress={sheet.onDismiss} />
    </Sheet>
  );
}
