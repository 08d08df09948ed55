import { useControls } from '../state/controls';
import { useSession, type Speaker } from '../state/session';

const MS_PER_CHARACTER = { en: 65, ja: 150 };

export const speakingTime = (text: string) =>
  text.length * MS_PER_CHARACTER[useControls.getState().language];

/** Returns a function that hides this caption, unless another has replaced it. */
export function showCaption(speaker: Speaker, text: string) {
  const caption = { speaker, text };
  useSession.setState({ caption });
  return () => {
    if (useSession.getState().caption === caption) {
      useSession.setState({ caption: null });
    }
  };
}
