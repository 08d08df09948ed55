/** @jsxRuntime automatic */
import { trialDaysFor } from '../customerDesk';
import { daysFromNow, EXAMPLE_PLANS } from '../examplePlans';
import type { CheckoutRecord } from '../records';
import { TEST_CARDS } from '../testCustomer';
import { CardChoice, LoginFields } from './fields';
import { Frame } from './Frame';
import type { PageProps } from './pageProps';
import { WORDS } from './words';

export function CheckoutPage({
  page,
  account,
  form,
  objection,
}: PageProps<CheckoutRecord>) {
  const words = WORDS[page.language];
  const plan = EXAMPLE_PLANS[page.plan];
  const trialDays =
    objection === 'trial_used' ? 0 : trialDaysFor(page, account);
  return (
    <Frame page={page} title={words.plans[plan.id]} objection={objection}>
      <section>
        <h2>{words.price(plan)}</h2>
        <p>
          {trialDays > 0
            ? words.trialTerms(plan, daysFromNow(trialDays))
            : words.paidTerms(plan)}
        </p>
      </section>
      <form method="post">
        <input type="hidden" name="trialDaysShown" value={trialDays} />
        {!account && (
          <section>
            <LoginFields words={words} login={form} />
            <small>{words.signUpHint}</small>
          </section>
        )}
        <CardChoice words={words} cards={TEST_CARDS} chosen={form?.card} />
        <button className="main">
          {trialDays > 0 ? words.startTrial : words.pay(plan)}
        </button>
      </form>
    </Frame>
  );
}
