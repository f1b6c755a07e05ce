import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {
  FormProvider,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import type {EndpointError} from '../../../../state/failure';
import {Button} from '../../../../ui/Button';
import {ConfirmSheet} from '../../../../ui/ConfirmSheet';
import {FormPage} from '../../../../ui/form/FormPage';
import {Notice} from '../../../../ui/Notice';
import {useLeaveGuard} from '../../../../ui/useLeaveGuard';
import {useSheet} from '../../../../ui/useSheet';
import {useOpenPaywall} from '../../../paywall/PaywallProvider';

type Attempt = Promise<{error?: EndpointError}>;

interface Props<Values extends FieldValues, Result> {
  title: string;
  form: UseFormReturn<Values, unknown, Result>;
  saveLabel: string;
  save(result: Result): Attempt;
  /** Where to go once it is saved, if not back. */
  onSaved?(): void;
  /** For a form that edits something that can also be removed. */
  removal?: {title: string; message: string; remove(): Attempt};
  children: ReactNode;
}

/** A form that saves and leaves, shows a failed save, and asks before typing is lost. */
export function PlanForm<Values extends FieldValues, Result>({
  title,
  form,
  saveLabel,
  save,
  onSaved,
  removal,
  children,
}: Props<Values, Result>): ReactNode {
  const navigation = useNavigation();
  const {isDirty, isSubmitting, errors} = form.formState;
  const guard = useLeaveGuard(isDirty);
  const openPaywall = useOpenPaywall();
  const confirmation = useSheet();

  const leaveAfter = async (
    attempt: () => Attempt,
    leave: () => void = navigation.goBack,
  ): Promise<void> => {
    const {error} = await attempt();
    if (error?.code === 'freeLimit') {
      openPaywall('festivals', () => leaveAfter(attempt, leave));
    } else if (error) {
      form.setError('root', {message: error.message});
    } else if (navigation.isFocused()) {
      guard.allowLeaving();
      leave();
    }
  };

  return (
    <FormProvider {...form}>
      <FormPage
        title={title}
        footer={
          <>
            <Notice message={errors.root?.message} />
            <Button
              label={saveLabel}
              isBusy={isSubmitting}
              onPress={form.handleSubmit(result =>
                leaveAfter(() => save(result), onSaved),
              )}
            />
          </>
        }>
        {children}
        {removal && (
          <Button
            kind="danger"
            icon="delete-outline"
            label="Remove"
            onPress={confirmation.open}
          />
        )}
      </FormPage>
      {removal && (
        <ConfirmSheet
          {...confirmation.props}
          title={removal.title}
          message={removal.message}
          confirmLabel="Remove it"
          cancelLabel="Keep it"
          onConfirm={() =>
            confirmation.closeThen(() => leaveAfter(removal.remove))
          }
        />
      )}
      {guard.prompt}
    </FormProvider>
  );
}
