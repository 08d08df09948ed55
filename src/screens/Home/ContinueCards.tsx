import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { LinkCard } from '../../components/ui/LinkCard/LinkCard';
import { Thumbnail } from '../../components/ui/Thumbnail/Thumbnail';
import { useChoosePicture } from '../../hooks/useChoosePicture';
import { useOnForeground } from '../../hooks/useOnForeground';
import { useRoom } from '../../hooks/useRoom';
import { useActions, useAppStore, useOnline } from '../../hooks/useRuntime';
import type { OpenGoal } from '../../store/goalsStore';
import { excerpt } from '../../utils/excerpt';

function ContinueCard({ goal, guide }: OpenGoal) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isNarrow } = useRoom();
  const online = useOnline();
  const choosePicture = useChoosePicture();
  const { open } = useActions('guide');
  const { continueGoal } = useActions('draft');
  const { guideId, stepIndex } = goal.progress;
  const leftMidway = guide && stepIndex !== null;

  function carryOn() {
    if (leftMidway) {
      open({ guide, goal, stepIndex });
      navigation.navigate('Guide');
      return;
    }
    continueGoal(goal);
    if (online) {
      choosePicture();
    }
  }

  function describeProgress() {
    if (!leftMidway) {
      return t('home.awaitingScreenshot');
    }
    const total = guide.steps.length;
    return total > 0 ? t('guide.stepOf', { step: stepIndex + 1, total }) : '';
  }

  return (
    <LinkCard
      label={t('home.continue', {
        goal: excerpt(goal.text ?? t('home.untitledGoal')),
      })}
      detail={describeProgress()}
      leading={!isNarrow && <Thumbnail pictureId={guideId} />}
      onPress={carryOn}
    />
  );
}

/** Only the latest goal stands above `children`, so that they stay within reach. */
export function ContinueCards({ children }: PropsWithChildren) {
  const openGoals = useAppStore('goals', state => state.openGoals);
  const { refresh } = useActions('goals');

  useOnForeground(refresh);
  useFocusEffect(
    useCallback(() => {
      refresh();
    }, [refresh]),
  );

  const [latest, ...earlier] = openGoals.map(it => (
    <ContinueCard key={it.goal.id} {...it} />
  ));
  return (
    <>
      {latest}
      {children}
      {earlier}
    </>
  );
}
