import { createStore } from 'zustand';
import type { Language } from '../../contract/guide';
import type { Device, SpeechOutcome } from '../services/device/device';
import type { DialogStore } from './dialogStore';
import type { SettingsStore } from './settingsStore';

interface SpeechState {
  speaking: boolean;
  /** Unprompted: follows the read-aloud setting, and is quiet about failure. */
  narrate(text: string, language: Language): Promise<void>;
  /** Asked for: always speaks, and explains when the phone cannot. */
  say(text: string, language: Language): Promise<void>;
  stop(): void;
}

interface Dependencies {
  device: Pick<Device, 'speech' | 'screenReader'>;
  settings: SettingsStore;
  dialogs: DialogStore;
}

export const createSpeechStore = ({
  device: { speech, screenReader },
  settings,
  dialogs,
}: Dependencies) =>
  createStore<SpeechState>((set, get) => {
    let latestTurn = 0;

    async function deliver(
      text: string,
      language: Language,
      aloud: boolean,
    ): Promise<SpeechOutcome> {
      const turn = ++latestTurn;
      const readerRunning = await screenReader.isRunning();
      if (turn !== latestTurn) {
        return 'ended';
      }
      if (readerRunning) {
        screenReader.announce(text);
      }
      if (readerRunning || !aloud) {
        get().stop();
        return 'ended';
      }
      set({ speaking: true });
      const rate = settings.getState().settings.speechRate;
      const outcome = await speech.speak(text, { language, rate });
      if (turn === latestTurn) {
        set({ speaking: false });
      }
      return outcome;
    }

    return {
      speaking: false,

      async narrate(text, language) {
        await deliver(text, language, settings.getState().settings.readAloud);
      },

      async say(text, language) {
        const { tell, confirm } = dialogs.getState();
        const outcome = await deliver(text, language, true);
        if (outcome === 'no_voice') {
          tell('noVoice');
        } else if (outcome === 'no_engine' && (await confirm('getVoice'))) {
          speech.installEngine();
        }
      },

      stop() {
        latestTurn += 1;
        if (get().speaking) {
          speech.stop();
          set({ speaking: false });
        }
      },
    };
  });
