import { useTranslation } from 'react-i18next';
import { OfflineIcon } from '../../../assets/icons';
import { useOnline } from '../../../hooks/useRuntime';
import { Note } from '../Note/Note';

export function OfflineNote() {
  const { t } = useTranslation();
  return useOnline() ? null : (
    <Note isProblem icon={OfflineIcon} text={t('common.offline')} />
  );
}
