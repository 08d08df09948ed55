import type { StepAction } from '../../../../contract/guide';
import {
  HoldIcon,
  KeyboardIcon,
  SwipeDownIcon,
  SwipeLeftIcon,
  SwipeRightIcon,
  SwipeUpIcon,
  type Glyph,
} from '../../../assets/icons';

/** The same sign stands on the circle and beside the step's words. */
export const ACTION_CUES: Record<Exclude<StepAction, 'tap'>, Glyph> = {
  hold: HoldIcon,
  type: KeyboardIcon,
  swipe_up: SwipeUpIcon,
  swipe_down: SwipeDownIcon,
  swipe_left: SwipeLeftIcon,
  swipe_right: SwipeRightIcon,
};
