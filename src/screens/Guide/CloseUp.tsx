import { Marks } from '../../components/ui/Marks/Marks';
import { Screenshot } from '../../components/ui/Screenshot/Screenshot';
import { useOpenGuide } from '../../hooks/useOpenGuide';
import { frameCloseUp } from '../../utils/framePicture';
import type { Size } from '../../utils/geometry';
import { placeMarks } from '../../utils/placeMarks';

const BADGE_RADIUS = 19;

interface Props {
  uri: string;
  view: Size;
  onError(): void;
}

/** The screenshot, panned to the present step's circle. */
export function CloseUp({ uri, view, onError }: Props) {
  const { guide, stepIndex } = useOpenGuide();
  const steps = guide.steps.slice(stepIndex, stepIndex + 1);
  const picture = frameCloseUp(guide, view, steps[0]);
  return (
    <>
      <Screenshot uri={uri} {...picture} onError={onError} />
      <Marks
        dimmed={picture}
        view={view}
        marks={placeMarks(steps, picture, view, BADGE_RADIUS)}
      />
    </>
  );
}
