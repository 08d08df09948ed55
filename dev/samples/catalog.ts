import type { CautionReason, Language } from '../../contract/guide';
import measuredTargets from './targets.json';

/** Left, top, right and bottom, as fractions of the picture. */
export type Box = [number, number, number, number];

export interface Target {
  label: string;
  box: Box;
}

interface Description {
  title: string;
  goal: Record<Language, string>;
  /** The targets that lead to the goal, in order. */
  steps: string[];
  caution?: CautionReason;
  sensitive?: boolean;
}

const BIGGER_TEXT = { en: 'I want bigger text', ja: '文字を大きくしたい' };
const IS_IT_A_SCAM = {
  en: 'Is this screen a scam?',
  ja: 'この画面は詐欺ですか？',
};

const DESCRIPTIONS = {
  settings: { title: 'Settings', goal: BIGGER_TEXT, steps: ['display'] },
  display: { title: 'Text size', goal: BIGGER_TEXT, steps: ['textSize'] },
  chat: {
    title: 'Chat',
    goal: { en: 'I want to reply', ja: '返事をしたい' },
    steps: ['message', 'send'],
  },
  form: {
    title: 'Booking form',
    goal: { en: 'I want to book a visit', ja: '予約をしたい' },
    steps: ['name', 'phone', 'book'],
  },
  virus: {
    title: 'Fake virus warning',
    goal: IS_IT_A_SCAM,
    steps: ['closePage'],
    caution: 'fake_warning',
  },
  delivery: {
    title: 'Delivery scam',
    goal: IS_IT_A_SCAM,
    steps: ['back'],
    caution: 'other',
  },
  card: {
    title: 'Card payment',
    goal: IS_IT_A_SCAM,
    steps: ['cancel'],
    caution: 'money',
    sensitive: true,
  },
  pin: { title: 'PIN pad', goal: IS_IT_A_SCAM, steps: [], caution: 'pin' },
} satisfies Record<string, Description>;

export type SampleKind = keyof typeof DESCRIPTIONS;
export type SampleId = `${SampleKind}-${Language}`;

export interface Sample {
  id: SampleId;
  kind: SampleKind;
  language: Language;
  title: string;
  /** From the project's root. */
  image: string;
  goal: string;
  caution: CautionReason | null;
  sensitive: boolean;
  targets: Record<string, Target>;
  /** Where each step towards `goal` belongs. */
  stepBoxes: Box[];
}

export const SAMPLE_SCREEN = { width: 390, height: 844, scale: 3 };

function describe(kind: SampleKind, language: Language): Sample {
  const id: SampleId = `${kind}-${language}`;
  const description: Description = DESCRIPTIONS[kind];
  // JSON has no tuples, and a new sample has no entry until it is rendered.
  const targets = (measuredTargets[id] ?? {}) as unknown as Sample['targets'];
  return {
    id,
    kind,
    language,
    title: description.title,
    image: `dev/samples/images/${id}.png`,
    goal: description.goal[language],
    caution: description.caution ?? null,
    sensitive: description.sensitive ?? false,
    targets,
    stepBoxes: description.steps
      .map(name => targets[name]?.box)
      .filter(box => box !== undefined),
  };
}

export const SAMPLES = (Object.keys(DESCRIPTIONS) as SampleKind[]).flatMap(
  kind => [describe(kind, 'en'), describe(kind, 'ja')],
);

export function sampleById(id: string): Sample {
  const sample = SAMPLES.find(each => each.id === id);
  if (!sample) {
    throw new Error(`There is no sample "${id}".`);
  }
  return sample;
}
