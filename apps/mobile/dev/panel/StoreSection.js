import { useStore } from '../../src/hooks/useStore';
import { STORE_BEHAVIORS } from '../fakeBilling';
import { PanelButton, PanelSection } from './PanelParts';

const SLOW_DELAY_MS = 5000;

function describeSubscription({ period, willRenew }) {
  if (!period) return 'No subscription; the trial is available';
  const { productId, expiresAt, inTrial } = period.entitlement;
  const end = new Date(expiresAt).toLocaleString();
  return `${productId}${inTrial ? ' trial' : ''}, ${willRenew ? 'renews' : 'ends'} ${end}`;
}

export function StoreSection({ controls: { store, reinstall } }) {
  const state = useStore(store.state);
  const { behavior, delayMs, period, willRenew, pendingPlanId } = state;

  return (
    <>
      <PanelSection title="Store account" status={describeSubscription(state)}>
        {pendingPlanId && <PanelButton label="Approve purchase" onPress={store.approvePending} />}
        {willRenew && <PanelButton label="Cancel renewal" onPress={store.cancelRenewal} />}
        {period && !willRenew && <PanelButton label="Renew" onPress={store.renew} />}
        {period && <PanelButton label="Expire now" onPress={store.expireNow} />}
        <PanelButton label="New store account" onPress={store.switchAccount} />
        <PanelButton label="Reinstall the app" onPress={reinstall} />
      </PanelSection>
      <PanelSection title="Store behavior" status={`${behavior}, after ${delayMs} ms`}>
        {STORE_BEHAVIORS.map((name) => (
          <PanelButton
            key={name}
            label={name}
            onPress={() => store.state.update({ behavior: name })}
          />
        ))}
        <PanelButton
          label={delayMs > 0 ? 'Make fast' : 'Make slow'}
          onPress={() => store.state.update({ delayMs: delayMs > 0 ? 0 : SLOW_DELAY_MS })}
        />
      </PanelSection>
    </>
  );
}
