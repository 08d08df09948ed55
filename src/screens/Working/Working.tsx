import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/ui/Button/Button';
import { PicturePreview } from '../../components/ui/PicturePreview/PicturePreview';
import { Screen } from '../../components/ui/Screen/Screen';
import { WaitingCard } from '../../components/ui/WaitingCard/WaitingCard';
import { useOnLeave } from '../../hooks/useOnLeave';
import { useActions, useAppStore } from '../../hooks/useRuntime';
import { stackOf } from '../../navigation/routes';
import { AskFailed } from './AskFailed';

export function Working() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const progress = useAppStore('ask', state => state.progress);
  const picture = useAppStore('draft', state => state.draft.picture);
  const { phase } = progress;

  useOnLeave(useActions('ask').cancel);

  useEffect(() => {
    if (phase === 'answered') {
      navigation.dispatch(stackOf('Home', 'Guide'));
    } else if (phase === 'refused') {
      navigation.dispatch(StackActions.replace('Plan'));
    }
  }, [navigation, phase]);

  if (phase === 'failed') {
    return <AskFailed {...progress} />;
  }
  return (
    <Screen
      pinned={<Button label={t('common.cancel')} onPress={navigation.goBack} />}
    >
      <WaitingCard
        text={t(phase === 'slow' ? 'working.slow' : 'working.looking')}
      />
      <PicturePreview picture={picture} />
    </Screen>
  );
}
