import type { ScreenReader } from '../../../src/services/device/device';
import { useControls } from '../state/controls';
import { heard } from '../state/session';
import { showCaption, speakingTime } from './captions';

export const screenReader: ScreenReader = {
  isRunning: async () => useControls.getState().screenReader,
  announce(text) {
    // As on a phone, an announcement goes nowhere unless the reader is on.
    if (useControls.getState().screenReader) {
      heard.announcements.push(text);
      setTimeout(showCaption('Screen reader', text), speakingTime(text));
    }
  },
};
