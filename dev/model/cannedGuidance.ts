import type { Language } from '../../contract/guide';
import type { ModelReply } from '../../server/src/guide/modelReply';
import type { Sample } from '../samples/catalog';
import { CANNED_GUIDES } from './cannedGuides';

/** The part of a reply that depends on the goal. Its boxes are in 0–1. */
export type Guidance = Pick<ModelReply, 'summary' | 'goalReached' | 'steps'>;

export function cannedGuidance(
  sample: Sample,
  goal: string,
  language: Language,
): Guidance | undefined {
  const guide = CANNED_GUIDES.find(
    ({ kind, goals }) => kind === sample.kind && (!goal || goals.test(goal)),
  );
  return (
    guide && {
      summary: guide.summary[language],
      goalReached: guide.goalReached ?? false,
      steps: guide.steps.map(step => {
        const target = sample.targets[step.target];
        if (!target) {
          throw new Error(`${sample.id} has no target "${step.target}".`);
        }
        return {
          text: step[language].replace('{label}', () => target.label),
          action: step.action,
          box: target.box,
          changesScreen: step.action === 'tap',
        };
      }),
    }
  );
}
