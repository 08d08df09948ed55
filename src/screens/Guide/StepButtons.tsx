import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BackIcon, CheckIcon, ForwardIcon } from '../../assets/icons';
import { Button } from '../../components/ui/Button/Button';
import { usePhone } from '../../hooks/usePhone';
import { useActions } from '../../hooks/useRuntime';
import type { OpenGuide } from '../../store/guideStore';
import layout from '../../styles/layout';
import styles from './Guide.style';

/** The main way forward from this step, and the other ways to move. */
function useStepMoves({ guide, stepIndex, readOnly }: OpenGuide) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { haptic } = usePhone().device;
  const { goToStep, awaitNextScreen, finishGoal } = useActions('guide');

  const back = {
    label: t('common.back'),
    icon: BackIcon,
    onPress: () => goToStep(stepIndex - 1),
  };
  const next = {
    label: t('common.next'),
    icon: ForwardIcon,
    onPress: () => goToStep(stepIndex + 1),
  };
  const nextScreen = {
    label: t('guide.nextScreen'),
    icon: ForwardIcon,
    onPress() {
      awaitNextScreen();
      navigation.goBack();
    },
  };
  const done = {
    label: t('guide.done'),
    icon: CheckIcon,
    onPress() {
      finishGoal();
      haptic('succeeded');
      navigation.goBack();
    },
  };

  const others = stepIndex > 0 ? [back] : [];
  if (stepIndex < guide.steps.length - 1) {
    return { main: next, others };
  }
  if (readOnly) {
    return { main: null, others };
  }
  return guide.goalReached
    ? { main: done, others: [...others, nextScreen] }
    : { main: nextScreen, others: [...others, done] };
}

interface Props {
  open: OpenGuide;
  show: 'all' | 'main' | 'others';
}

export function StepButtons({ open, show }: Props) {
  const moves = useStepMoves(open);
  const main = show === 'others' ? null : moves.main;
  const others = show === 'main' ? [] : moves.others;
  if (!main && others.length === 0) {
    return null;
  }
  return (
    <View style={layout.wrappingRow}>
      {others.map(move => (
        <Button
          key={move.label}
          kind={main && others.length > 1 ? 'tile' : 'plain'}
          {...move}
          style={layout.grow}
        />
      ))}
      {main && (
        <Button
          kind="main"
          label={main.label}
          iconAfter={main.icon}
          onPress={main.onPress}
          style={styles.mainButton}
        />
      )}
    </View>
  );
}
