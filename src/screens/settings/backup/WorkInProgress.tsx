import type {ReactNode} from 'react';
import {AppText} from '../../../ui/AppText';
import {Button} from '../../../ui/Button';
import {ProgressBar} from '../../../ui/ProgressBar';
import type {WatchedWork} from './useWatcher';

export function WorkInProgress({
  label,
  work,
}: {
  label: string;
  work: WatchedWork;
}): ReactNode {
  return (
    <>
      <AppText variant="strong">{label}…</AppText>
      <ProgressBar label={label} share={work.share} />
      <Button
        kind="secondary"
        label="Cancel"
        isBusy={work.isCancelled}
        disabled={work.share >= 1}
        onPress={work.cancel}
      />
    </>
  );
}
