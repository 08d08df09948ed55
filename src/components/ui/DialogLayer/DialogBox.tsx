import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useSystemBack } from '../../../hooks/useSystemBack';
import { useActions } from '../../../hooks/useRuntime';
import { useSafeAreaPadding } from '../../../hooks/useSafeAreaPadding';
import type { Dialog } from '../../../store/dialogStore';
import layout from '../../../styles/layout';
import { AppText } from '../AppText/AppText';
import { Button } from '../Button/Button';
import { Card } from '../Card/Card';
import { FadeIn } from '../FadeIn/FadeIn';
import { Scroller } from '../Scroller/Scroller';
import styles from './DialogBox.style';

export function DialogBox({ dialog }: { dialog: Dialog }) {
  const { t } = useTranslation();
  const { close } = useActions('dialogs');
  const { title, body, decline, confirm } =
    dialog.kind === 'question'
      ? t(`questions.${dialog.name}`, { returnObjects: true })
      : {
          ...t(`messages.${dialog.name}`, { returnObjects: true }),
          decline: t('common.ok'),
          confirm: null,
        };

  useEffect(() => Keyboard.dismiss(), []);
  useAnnouncement(title);
  useSystemBack(() => close(false));

  return (
    <View
      role="alertdialog"
      aria-modal
      aria-label={title}
      style={[styles.cover, useSafeAreaPadding()]}
    >
      <FadeIn style={styles.frame}>
        <Card style={styles.card}>
          <Scroller>
            <View style={layout.stack}>
              <AppText role="heading" preset="step">
                {title}
              </AppText>
              <AppText>{body}</AppText>
            </View>
          </Scroller>
          {/* The choice that loses nothing is the obvious one. */}
          <Button kind="main" label={decline} onPress={() => close(false)} />
          {confirm ? (
            <Button label={confirm} onPress={() => close(true)} />
          ) : null}
        </Card>
      </FadeIn>
    </View>
  );
}
