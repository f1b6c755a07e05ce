import type {ReactNode} from 'react';
import type {Failure} from '../../state/failure';
import {Button} from '../../ui/Button';
import {EmptyState} from '../../ui/EmptyState';
import {Screen} from '../../ui/Screen';

export function LaunchFailedScreen({
  failure,
  onRetry,
}: {
  failure: Failure;
  onRetry(): void;
}): ReactNode {
  const advice =
    failure.code === 'unexpected'
      ? 'Check that your phone has free storage, or restart it.'
      : failure.message;
  return (
    <Screen>
      <EmptyState
        picture="book-alert-outline"
        title="Your diary didn’t open"
        message={`${advice} Nothing in your diary has been changed. Don’t remove the app, as that would erase it.`}>
        <Button label="Try again" onPress={onRetry} />
      </EmptyState>
    </Screen>
  );
}
