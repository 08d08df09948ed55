import type { Answer, Language, Step } from '../../../contract/guide';
import { LIMITS } from '../../../contract/limits';
import { markOf, reachesInto, readBox, type Box, type Size } from './boxes';
import {
  parseReply,
  toCaution,
  unreadableAnswer,
  writtenStepSchema,
  type WrittenReply,
} from './parseReply';
import { scrubText } from './scrubText';
import type { CoordinateConvention } from './visionModel';

interface Reading {
  image: Size;
  coordinates: CoordinateConvention;
  language: Language;
}

type PlacedStep = Pick<Step, 'text' | 'action'> & { box: Box };

const WHOLE_PICTURE: Box = { left: 0, top: 0, right: 1, bottom: 1 };

const WAY_OUT_OF_FAKE_WARNING: Record<Language, string> = {
  en: 'This warning looks fake. Tap nothing in it, not even "Close". You can leave it by going to your phone\'s home screen. Then ask family.',
  ja: 'この警告は、にせものかもしれません。「閉じる」も含めて、警告の中は押さないでください。ホーム画面に戻れば、この画面から離れられます。そのあと、ご家族に相談してください。',
};

/** A fake warning that the model could not place may be anywhere. */
function fakeWarningRegion({ caution }: WrittenReply, reading: Reading) {
  if (caution?.reason !== 'fake_warning') {
    return null;
  }
  const { coordinates, image } = reading;
  const region = caution.region && readBox(caution.region, coordinates, image);
  const hasArea =
    region && region.left < region.right && region.top < region.bottom;
  return hasArea ? region : WHOLE_PICTURE;
}

/** The steps to take on this screen, or null if one of them is unsound. */
function placeSteps(written: WrittenReply, reading: Reading) {
  const trap = fakeWarningRegion(written, reading);
  const steps: PlacedStep[] = [];
  let ledIntoTrap = false;

  for (const candidate of written.steps) {
    const step = writtenStepSchema.safeParse(candidate).data;
    const box = step && readBox(step.box, reading.coordinates, reading.image);
    if (!step || !box || steps.length === LIMITS.steps) {
      return null;
    }
    if (trap && reachesInto(box, trap)) {
      ledIntoTrap = true;
      continue;
    }
    steps.push({ text: step.text, action: step.action, box });
    if (step.changesScreen) {
      break;
    }
  }
  return { steps, ledIntoTrap };
}

/** Turns what the model wrote into an answer that is safe to follow. */
export function toAnswer(reply: string, reading: Reading): Answer {
  const written = parseReply(reply);
  const placed = written && placeSteps(written, reading);
  if (!written || !placed) {
    throw unreadableAnswer(reply);
  }
  const caution = toCaution(written.caution);
  const scrub = (text: string) => scrubText(text, { flagged: caution.flag });
  return {
    // A model that pointed into the warning may say the same in its summary.
    summary: placed.ledIntoTrap
      ? WAY_OUT_OF_FAKE_WARNING[reading.language]
      : scrub(written.summary),
    caution,
    steps: placed.steps.map(({ text, action, box }, position) => ({
      index: position + 1,
      text: scrub(text),
      action,
      ...markOf(box, action, reading.image),
    })),
    sensitive: written.sensitive,
    goalReached:
      written.goalReached === true && caution.reason !== 'fake_warning',
  };
}
