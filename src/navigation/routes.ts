import { CommonActions, type NavigationState } from '@react-navigation/native';

/** No route has params: screens read the stores, which outlast a killed app. */
export type Routes = Record<
  | 'Welcome'
  | 'Plan'
  | 'Home'
  | 'PhotoAccess'
  | 'Reminder'
  | 'Working'
  | 'Guide'
  | 'Zoom'
  | 'Memo'
  | 'PastGuides'
  | 'Settings'
  | 'Privacy',
  undefined
>;

export type RouteName = keyof Routes;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends Routes {}
  }
}

/** An action that leaves exactly these screens, reusing those already in place. */
export const stackOf =
  (...names: RouteName[]) =>
  ({ routes }: NavigationState) =>
    CommonActions.reset({
      index: names.length - 1,
      routes: names.map((name, depth) => ({
        name,
        key: routes[depth]?.name === name ? routes[depth].key : undefined,
      })),
    });
