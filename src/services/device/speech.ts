import { Platform } from 'react-native';
import Tts, { type TtsEvent } from 'react-native-tts';
import { succeeds } from '../../utils/succeeds';
import type { Speech, SpeechOutcome } from './device';

const VOICES = { en: 'en-US', ja: 'ja-JP' };
/** On the library's scale 0.5 is normal speed. */
const RATES = { slow: 0.4, normal: 0.5 };
/** iOS has no error event, and complains about a listener for one. */
const END_EVENTS =
  Platform.OS === 'ios'
    ? ['tts-finish', 'tts-cancel']
    : ['tts-finish', 'tts-cancel', 'tts-error'];

type Voice = Parameters<Speech['speak']>[1];
type UtteranceId = TtsEvent['utteranceId'];

/** Settles when this text has ended, ignoring late events of the one before. */
function utter(text: string, stopped: AbortSignal) {
  return new Promise<void>(resolve => {
    const endedIds = new Set<UtteranceId>();
    let ownId: UtteranceId | undefined;

    const subscriptions = END_EVENTS.map(name =>
      Tts.addListener(name, (event: TtsEvent) => {
        endedIds.add(event.utteranceId);
        finishIfEnded();
      }),
    );
    function finish() {
      subscriptions.forEach(subscription => subscription.remove());
      resolve();
    }
    function finishIfEnded() {
      if (ownId !== undefined && endedIds.has(ownId)) {
        finish();
      }
    }

    stopped.addEventListener('abort', finish);
    Tts.speak(text).then(id => {
      ownId = id;
      finishIfEnded();
    }, finish);
  });
}

async function say(
  text: string,
  voice: Voice,
  stopped: AbortSignal,
): Promise<SpeechOutcome> {
  if (!(await succeeds(Tts.getInitStatus()))) {
    return 'no_engine';
  }
  const [hasVoice] = await Promise.all(
    [
      Tts.setDefaultLanguage(VOICES[voice.language]),
      Tts.setDefaultRate(RATES[voice.rate]),
      Tts.setIgnoreSilentSwitch('ignore'),
    ].map(succeeds),
  );
  if (!hasVoice) {
    return 'no_voice';
  }
  if (!stopped.aborted) {
    await utter(text, stopped);
  }
  return 'ended';
}

export function createSpeech(): Speech {
  let current: AbortController | undefined;

  function stop() {
    current?.abort();
    succeeds(Tts.stop(false));
  }

  return {
    stop,
    installEngine: () => succeeds(Tts.requestInstallEngine()),
    speak(text, voice) {
      // The engines queue a new text behind the present one.
      stop();
      current = new AbortController();
      return say(text, voice, current.signal);
    },
  };
}
