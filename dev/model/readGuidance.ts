import type { CautionReason, Language } from '../../contract/guide';
import type { Guidance } from './cannedGuidance';
import { ASKS_IF_SCAM } from './cannedGuides';
import { matchLabel } from './matchLabel';
import type { Label } from './textReader';
import { WORDING } from './wording';

interface ReadScreen {
  labels: Label[];
  caution: CautionReason | null;
}

const third = (from: number, to: number) => Math.floor(((from + to) / 2) * 3);

const noSteps = (summary: string): Guidance => ({
  summary,
  goalReached: false,
  steps: [],
});

export function readGuidance(
  { labels, caution }: ReadScreen,
  goal: string,
  language: Language,
): Guidance {
  const say = WORDING[language];
  // Words alone cannot tell a scam's buttons from the phone's own.
  if (caution === 'fake_warning' || caution === 'other') {
    return noSteps(say.leave);
  }
  if (!goal) {
    return noSteps(say.needsGoal);
  }
  if (ASKS_IF_SCAM.test(goal)) {
    return noSteps(say.cannotJudge);
  }
  const label = matchLabel(goal, labels);
  if (!label) {
    return noSteps(say.nothingFits);
  }
  const [left, top, right, bottom] = label.box;
  const place = say.places[third(top, bottom)]?.[third(left, right)] ?? '';
  return {
    summary: say.found(label.text),
    goalReached: false,
    steps: [
      {
        text: say.tap(label.text, place),
        action: 'tap',
        box: label.box,
        changesScreen: true,
      },
    ],
  };
}
