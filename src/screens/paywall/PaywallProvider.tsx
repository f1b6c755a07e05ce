import {createContext, use, useState, type ReactNode} from 'react';
import type {PaidFeature} from '../../domain/access';
import {Sheet} from '../../ui/Sheet';
import {useSheet} from '../../ui/useSheet';
import {PAID_FEATURES} from './paidFeatures';
import {Paywall} from './Paywall';
import {TrialStanding} from './TrialStanding';

/** `onUnlocked` carries on with what the user was doing, if they start the trial or subscribe. */
type OpenPaywall = (feature: PaidFeature, onUnlocked?: () => void) => void;

const PaywallContext = createContext<OpenPaywall | null>(null);

export function useOpenPaywall(): OpenPaywall {
  const openPaywall = use(PaywallContext);
  if (!openPaywall) {
    throw new Error('useOpenPaywall needs a PaywallProvider above it.');
  }
  return openPaywall;
}

export function PaywallProvider({children}: {children: ReactNode}): ReactNode {
  const sheet = useSheet();
  const [request, setRequest] = useState<{
    feature: PaidFeature;
    onUnlocked?(): void;
  }>({feature: 'concerts'});

  const openPaywall: OpenPaywall = (feature, onUnlocked) => {
    setRequest({feature, onUnlocked});
    sheet.open();
  };

  return (
    <PaywallContext value={openPaywall}>
      {children}
      <Sheet {...sheet.props} title={PAID_FEATURES[request.feature].headline}>
        <TrialStanding />
        <Paywall
          onUnlocked={() => sheet.closeThen(() => request.onUnlocked?.())}
        />
      </Sheet>
    </PaywallContext>
  );
}
