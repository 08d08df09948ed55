import { useTranslation } from 'react-i18next';
import { Button } from '../../components/ui/Button/Button';
import { Note } from '../../components/ui/Note/Note';
import { Screen } from '../../components/ui/Screen/Screen';
import { Wordmark } from '../../components/ui/Wordmark/Wordmark';

interface Props {
  problem: 'crashed' | 'cannotStart';
  onRecover(): void;
}

export function Recovery({ problem, onRecover }: Props) {
  const { t } = useTranslation();
  const label = t(problem === 'crashed' ? 'recovery.goHome' : 'common.retry');
  return (
    <Screen pinned={<Button kind="main" label={label} onPress={onRecover} />}>
      <Wordmark />
      <Note isProblem text={t(`recovery.${problem}`)} />
    </Screen>
  );
}
