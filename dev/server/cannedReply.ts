import type { Language } from '../../contract/guide';
import type { ModelReply } from '../../server/src/guide/modelReply';
import type {
  CoordinateConvention,
  FittedImage,
} from '../../server/src/guide/visionModel';

const WORDS = {
  en: {
    summary: 'This is a test guide. It is the same for every picture.',
    steps: ['Tap near the top.', 'Tap in the middle.', 'Tap near the bottom.'],
  },
  ja: {
    summary: 'テスト用の案内です。どの画像でも同じ内容です。',
    steps: [
      '上のほうを押してください。',
      '真ん中を押してください。',
      '下のほうを押してください。',
    ],
  },
};

/** Three steps down the diagonal, where x first and y first read alike. */
export function cannedReply(
  image: FittedImage,
  language: Language,
  coordinates: CoordinateConvention,
): ModelReply {
  const { width, height } =
    coordinates === 'pixels' ? image : { width: 1000, height: 1000 };
  return {
    caution: { reason: null, text: null, region: null },
    sensitive: false,
    summary: WORDS[language].summary,
    goalReached: false,
    steps: WORDS[language].steps.map((text, index) => ({
      text,
      action: 'tap',
      box: [0.22, 0.28]
        .map(corner => corner + index / 4)
        .flatMap(corner => [corner * width, corner * height]),
      changesScreen: false,
    })),
  };
}
