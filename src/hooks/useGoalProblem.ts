import { useTranslation } from 'react-i18next';
import { goalTextSchema } from '../../contract/guide';
import { LIMITS } from '../../contract/limits';
import { countCharacters, tidySpaces } from '../../contract/text';
import { useAppStore } from './useRuntime';

/** Why the typed goal cannot be sent, if it cannot. */
export function useGoalProblem() {
  const { t } = useTranslation();
  const goalText = useAppStore('draft', state => state.draft.goalText);
  return goalTextSchema.safeParse(goalText).success
    ? undefined
    : t('home.goalTooLong', {
        length: countCharacters(tidySpaces(goalText)),
        limit: LIMITS.goalCharacters,
      });
}
