import { RECORD_KEYS } from '../../../src/db/recordKeys';
import type {
  DevState,
  NextAnswer,
  PlanStatus,
} from '../../server/devContract';
import { phoneStorage } from '../device/storage';
import { closeApp, launchApp } from '../state/session';
import { Choice } from './Choice';
import { useDevState } from './useDevState';

const ANSWERS: [NextAnswer['kind'], string][] = [
  ['normal', 'From the model'],
  ['canned', 'Canned: three steps'],
  ['malformed_model', 'Malformed from the model'],
  ['malformed_body', 'Malformed body to the app'],
  ['daily_limit', 'Daily limit (429)'],
  ['server_error', 'Server error (503)'],
  ['delayed', 'Delayed by 35 s'],
  ['hang', 'Never comes'],
];

const TIMES: [NextAnswer['times'], string][] = [
  [1, 'Once'],
  [2, 'Twice'],
  ['always', 'Every time'],
];

const PLANS: [PlanStatus, string][] = [
  ['none', 'No plan'],
  ['trial', 'Trial'],
  ['active', 'Active'],
  ['past_due', 'Past due'],
  ['expired', 'Expired'],
];

export function ServerSection() {
  const { state, failure, change } = useDevState();
  const answer = state?.nextAnswer ?? { kind: 'normal', times: 'always' };

  async function changePlan(status: PlanStatus) {
    closeApp();
    await change('entitlement', { status });
    // The app would trust what it last heard for six hours.
    await phoneStorage.removeItem(RECORD_KEYS.entitlement);
    launchApp();
  }

  return (
    <>
      <p className="model">
        {failure ? (
          <>
            <strong>The dev server is not answering</strong>
            {failure}. Is npm run dev still running?
          </>
        ) : (
          state && <ModelNote {...state.model} />
        )}
      </p>
      <fieldset disabled={!state}>
        <legend>Server</legend>
        <Choice
          label="Plan"
          value={state?.status ?? 'none'}
          options={PLANS}
          onChange={changePlan}
        />
        <Choice
          label="Questions used"
          value={state?.count ?? 0}
          options={[0, 50, 99, 100].map(count => [count, `${count}`])}
          onChange={count => change('usage', { count }).then(launchApp)}
        />
        <Choice
          label="Next answer"
          value={answer.kind}
          options={ANSWERS}
          onChange={kind =>
            // The app retries a malformed answer once, without a word.
            change('next-answer', {
              kind,
              times: kind.startsWith('malformed') ? 2 : 1,
            })
          }
        />
        <Choice
          label="How often"
          value={answer.kind === 'normal' ? 'always' : answer.times}
          options={TIMES}
          disabled={answer.kind === 'normal'}
          onChange={times => change('next-answer', { ...answer, times })}
        />
      </fieldset>
    </>
  );
}

function ModelNote({ name, isStandIn }: DevState['model']) {
  return isStandIn ? (
    <>
      <strong>The stand-in model is answering, not an AI</strong>
      It knows the samples and matches words on other pictures. Set
      MODEL_BASE_URL for a real model.
    </>
  ) : (
    <>
      <strong>{name} is answering</strong>
      Every picture that you send goes to MODEL_BASE_URL.
    </>
  );
}
