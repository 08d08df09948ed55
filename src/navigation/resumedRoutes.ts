import type { Stores } from '../store/runtime';
import type { RouteName } from './routes';

/** The screens that were open when the app last stopped. */
export function resumedRoutes(stores: Stores): RouteName[] {
  const { picture, waitingFor } = stores.draft.getState().draft;
  const guide = stores.guide.getState().current;

  if (guide) {
    return [
      'Home',
      ...(guide.readOnly ? (['PastGuides'] as const) : []),
      'Guide',
      ...(guide.unsavedMemo === null ? [] : (['Memo'] as const)),
    ];
  }
  if (waitingFor === 'photo_access') {
    return ['Home', 'PhotoAccess'];
  }
  if (picture) {
    return waitingFor === 'answer'
      ? ['Home', 'Reminder', 'Working']
      : ['Home', 'Reminder'];
  }
  return stores.settings.getState().settings.onboardingDone
    ? ['Home']
    : ['Welcome'];
}
