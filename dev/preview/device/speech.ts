import type { Speech } from '../../../src/services/device/device';
import { useControls } from '../state/controls';
import { heard } from '../state/session';
import { showCaption, speakingTime } from './captions';

const RATES = { slow: 0.75, normal: 1 };

let finishSentence: (() => void) | undefined;

export const speech: Speech = {
  async speak(text, { language, rate }) {
    speech.stop();
    const { voice } = useControls.getState();
    if (voice !== 'installed') {
      return voice;
    }
    heard.utterances.push({ text, language, rate });
    const hideCaption = showCaption('Voice', text);

    await new Promise<void>(resolve => {
      finishSentence = resolve;
      const utterance = new SpeechSynthesisUtterance(text);
      utterance.lang = language;
      utterance.rate = RATES[rate];
      utterance.onend = () => resolve();
      // A browser with no voice never starts, so the caption runs on a timer.
      const silence = setTimeout(resolve, speakingTime(text) / RATES[rate]);
      utterance.onstart = () => {
        clearTimeout(silence);
        utterance.onerror = () => resolve();
      };
      speechSynthesis.speak(utterance);
    });

    hideCaption();
    return 'ended';
  },
  stop() {
    finishSentence?.();
    speechSynthesis.cancel();
  },
  installEngine: () => useControls.setState({ voice: 'installed' }),
};
