import { useSession } from '../state/session';

export function Caption() {
  const caption = useSession(session => session.caption);
  return (
    caption && (
      <p id="caption" data-speaker={caption.speaker} title={caption.text}>
        {caption.text}
      </p>
    )
  );
}
