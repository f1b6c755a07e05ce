import type {ReactNode} from 'react';
import {useRestorePurchaseMutation} from '../../../state/billingApi';
import {ListRow} from '../../../ui/ListRow';
import {Notice} from '../../../ui/Notice';

export function RestorePurchaseRow(): ReactNode {
  const [restore, {data, error, isLoading}] = useRestorePurchaseMutation();
  return (
    <>
      <ListRow
        icon="receipt-text-check-outline"
        title="Restore purchase"
        subtitle={
          isLoading ? 'Asking the store…' : 'If you’ve subscribed before'
        }
        onPress={isLoading ? undefined : restore}
      />
      <Notice message={error?.message} />
      {data && (
        <Notice
          tone="accent"
          message={
            data.isSubscriber
              ? 'Your subscription is active.'
              : 'The store found no subscription for your account.'
          }
        />
      )}
    </>
  );
}
