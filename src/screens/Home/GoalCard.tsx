import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/ui/AppText/AppText';
import { Button } from '../../components/ui/Button/Button';
import { Card } from '../../components/ui/Card/Card';
import { TextField } from '../../components/ui/TextField/TextField';
import { useGoalProblem } from '../../hooks/useGoalProblem';
import { useRoom } from '../../hooks/useRoom';
import { useActions, useAppStore } from '../../hooks/useRuntime';
import layout from '../../styles/layout';
import styles from './Home.style';

export function GoalCard({ children }: PropsWithChildren) {
  const { t } = useTranslation();
  const { goalText, continuedGoalId } = useAppStore('draft', it => it.draft);
  const { isNarrow } = useRoom();
  const { typeGoal } = useActions('draft');
  const commonGoals = t('home.commonGoals', { returnObjects: true });

  return (
    <Card>
      <TextField
        label={t('home.goalLabel')}
        placeholder={t('home.goalPlaceholder')}
        value={goalText}
        onChangeText={typeGoal}
        problem={useGoalProblem()}
        enterKeyHint="done"
        submitBehavior="blurAndSubmit"
      />
      {goalText || continuedGoalId ? (
        <Button
          label={t(continuedGoalId ? 'home.somethingElse' : 'home.clear')}
          onPress={() => typeGoal('')}
        />
      ) : (
        <View style={layout.wrappingRow}>
          {Object.values(commonGoals).map(({ label, goal }) => (
            <Button
              key={label}
              label={label}
              onPress={() => typeGoal(goal)}
              style={[layout.grow, !isNarrow && styles.halfWidth]}
            />
          ))}
        </View>
      )}
      {continuedGoalId && <AppText>{t('home.nextScreenHint')}</AppText>}
      {children}
    </Card>
  );
}
