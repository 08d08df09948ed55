/** @jsxRuntime automatic */
import { mayAsk, NO_ENTITLEMENT } from '../../../contract/billing';
import { isSubscribed } from '../../../server/src/billing/billingProvider';
import { EXAMPLE_PLANS } from '../examplePlans';
import { CardChoice } from './fields';
import { Frame } from './Frame';
import type { PageProps } from './pageProps';
import { WORDS } from './words';

export function PortalPage({ page, account }: PageProps) {
  const words = WORDS[page.language];
  const subscription = account?.subscription ?? NO_ENTITLEMENT;
  const { status, plan, periodEnd } = subscription;
  const isRunningOut = account?.cancelled && mayAsk(subscription);
  const describeStatus = words.statuses[isRunningOut ? 'cancelled' : status];
  return (
    <Frame page={page} title={words.portalTitle}>
      <section>
        {plan && <h2>{words.plans[plan]}</h2>}
        {plan && <p>{words.price(EXAMPLE_PLANS[plan])}</p>}
        <p>{describeStatus(periodEnd ?? '')}</p>
      </section>
      {status === 'past_due' && (
        <form method="post">
          <CardChoice words={words} cards={['succeeds', 'refused']} />
          <button className="main">{words.fixPayment}</button>
        </form>
      )}
      {isSubscribed(subscription) && !isRunningOut && (
        <form method="post">
          <button name="intent" value="cancel">
            {words.cancel}
          </button>
        </form>
      )}
    </Frame>
  );
}
