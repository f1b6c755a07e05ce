import {noop} from 'es-toolkit/function';
import type {ReactNode} from 'react';
import {useServices} from '../../services/ServicesContext';
import {useGetOfferQuery} from '../../state/billingApi';
import {useTier} from '../../state/useTier';
import {Icon} from '../../ui/Icon';
import {ListRow} from '../../ui/ListRow';
import {ScrollPage} from '../../ui/ScrollPage';
import {PAID_FEATURES} from '../paywall/paidFeatures';
import {Paywall} from '../paywall/Paywall';
import {OutsideLinkRow} from './components/OutsideLinkRow';
import {PassCard} from './components/PassCard';
import {RowGroup} from './components/RowGroup';

export function SubscriptionScreen(): ReactNode {
  const tier = useTier();
  return (
    <ScrollPage title="Subscription">
      <PassCard />
      {tier === 'subscriber' ? (
        <SubscriberRows />
      ) : (
        <Paywall onUnlocked={noop} />
      )}
    </ScrollPage>
  );
}

function SubscriberRows(): ReactNode {
  const {about} = useServices();
  const {data: offer} = useGetOfferQuery();
  return (
    <>
      <RowGroup title="Included">
        {Object.values(PAID_FEATURES).map(({benefit, icon}) => (
          <ListRow
            key={benefit}
            icon={icon}
            title={benefit}
            trailing={<Icon name="check" tone="success" />}
          />
        ))}
      </RowGroup>
      <RowGroup title="Billing">
        {offer && (
          <ListRow
            icon="autorenew"
            title={`${offer.price} a ${offer.period}`}
            subtitle="Today’s price. If you cancel, every show stays in your diary."
          />
        )}
        <OutsideLinkRow
          icon="store-outline"
          title="Manage subscription"
          subtitle="See when it renews, or cancel"
          url={about.subscriptionsUrl}
        />
      </RowGroup>
    </>
  );
}
