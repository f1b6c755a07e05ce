import {useState, type ReactNode} from 'react';
import {Linking, StyleSheet, View} from 'react-native';
import {FREE_CONCERT_LIMIT, TRIAL_DAYS} from '../../domain/access';
import type {PurchaseOutcome} from '../../services/billing';
import {
  useGetOfferQuery,
  usePurchaseMutation,
  useRestorePurchaseMutation,
  useStartTrialMutation,
} from '../../state/billingApi';
import {useSettings} from '../../state/settingsApi';
import {space} from '../../theme/metrics';
import {AppText} from '../../ui/AppText';
import {Button} from '../../ui/Button';
import {Card} from '../../ui/Card';
import {Icon} from '../../ui/Icon';
import {Notice} from '../../ui/Notice';
import {PAID_FEATURES} from './paidFeatures';

const PURCHASE_PROBLEMS: Partial<Record<PurchaseOutcome, string>> = {
  refused: 'The store didn’t accept the purchase. You haven’t been charged.',
  pending:
    'Your purchase is waiting for approval. Everything unlocks once it goes through.',
};

const NO_OFFER = 'Subscriptions aren’t on sale for this device yet.';

export function Paywall({onUnlocked}: {onUnlocked(): void}): ReactNode {
  const {trialEndsAt} = useSettings();
  const offer = useGetOfferQuery(undefined, {refetchOnMountOrArgChange: true});
  const [startTrial, starting] = useStartTrialMutation();
  const [purchase, purchasing] = usePurchaseMutation();
  const [restore, restoring] = useRestorePurchaseMutation();
  const [problem, setProblem] = useState<string>();

  const finish = (isUnlocked: boolean, problemIfNot?: string): void =>
    isUnlocked ? onUnlocked() : setProblem(problemIfNot);

  const handleTrial = async (): Promise<void> => {
    const {error} = await startTrial();
    finish(!error, error?.message);
  };
  const handlePurchase = async (): Promise<void> => {
    const {data, error} = await purchase();
    finish(
      data === 'purchased',
      data ? PURCHASE_PROBLEMS[data] : error?.message,
    );
  };
  const handleRestore = async (): Promise<void> => {
    const {data, error} = await restore();
    finish(
      data?.isSubscriber === true,
      error?.message ?? 'The store found no subscription for your account.',
    );
  };

  return (
    <>
      <AppText tone="secondary">
        Your first {FREE_CONCERT_LIMIT} shows are free. What you log always
        stays yours.
      </AppText>
      <Card style={styles.benefits}>
        <AppText variant="overline" tone="gold">
          Loud Years All Access
        </AppText>
        {Object.values(PAID_FEATURES).map(({benefit, icon}) => (
          <View key={benefit} style={styles.benefit}>
            <Icon name={icon} size={20} tone="accent" />
            <AppText variant="strong" style={styles.benefitText}>
              {benefit}
            </AppText>
          </View>
        ))}
      </Card>
      <Notice message={problem} />
      {!trialEndsAt && (
        <>
          <Button
            label={`Start ${TRIAL_DAYS}-day free trial`}
            isBusy={starting.isLoading}
            onPress={handleTrial}
          />
          <SmallPrint>No payment needed. It ends by itself.</SmallPrint>
        </>
      )}
      {offer.data && (
        <>
          <Button
            kind={trialEndsAt ? 'primary' : 'secondary'}
            label={`Subscribe for ${offer.data.price} a ${offer.data.period}`}
            isBusy={purchasing.isLoading}
            onPress={handlePurchase}
          />
          <SmallPrint>Renews until you cancel it in the store.</SmallPrint>
          <Button
            kind="plain"
            label="Restore purchase"
            isBusy={restoring.isLoading}
            onPress={handleRestore}
          />
          {offer.data.legalPages?.map(({title, url}) => (
            <Button
              key={url}
              kind="plain"
              label={title}
              onPress={() => Linking.openURL(url)}
            />
          ))}
        </>
      )}
      {offer.data === null && (
        <Notice
          tone="accent"
          message={
            trialEndsAt
              ? NO_OFFER
              : `${NO_OFFER} The free trial works all the same.`
          }
        />
      )}
      <Notice tone="accent" message={offer.error?.message}>
        <Button kind="plain" label="Try again" onPress={offer.refetch} />
      </Notice>
    </>
  );
}

function SmallPrint({children}: {children: string}): ReactNode {
  return (
    <AppText variant="secondary" tone="secondary" style={styles.smallPrint}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  benefits: {gap: space.md},
  benefit: {flexDirection: 'row', alignItems: 'center', gap: space.md},
  benefitText: {flex: 1},
  smallPrint: {marginTop: -space.xs, textAlign: 'center'},
});
