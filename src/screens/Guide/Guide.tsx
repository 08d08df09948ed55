import { useNavigation } from '@react-navigation/native';
import { memo, useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { PencilIcon, ZoomIcon } from '../../assets/icons';
import { AppText } from '../../components/ui/AppText/AppText';
import { Button } from '../../components/ui/Button/Button';
import { CautionBanner } from '../../components/ui/CautionBanner/CautionBanner';
import { Note } from '../../components/ui/Note/Note';
import { Screen } from '../../components/ui/Screen/Screen';
import { useBackBar } from '../../hooks/useBackBar';
import { useOnLeave } from '../../hooks/useOnLeave';
import { useOpenGuide } from '../../hooks/useOpenGuide';
import { useRoom } from '../../hooks/useRoom';
import { useActions } from '../../hooks/useRuntime';
import type { OpenGuide } from '../../store/guideStore';
import layout from '../../styles/layout';
import { FamilyButtons } from './FamilyButtons';
import { GuidePicture } from './GuidePicture';
import { ListenButton } from './ListenButton';
import { PictureTip } from './PictureTip';
import { SharedPicture } from './SharedPicture';
import { StepButtons } from './StepButtons';
import { StepCard } from './StepCard';
import { useSendToFamily } from './useSendToFamily';

/** A longer goal would push the picture off the screen, so it goes below. */
const LONGEST_TITLE = 32;

const GuideLayout = memo(({ open }: { open: OpenGuide }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isTall, isShort, isWide, isNarrow } = useRoom();
  const { guide, goal, stepIndex, readOnly, saved } = open;
  const sending = useSendToFamily(guide);
  useOnLeave(useActions('guide').close);

  const goalText = goal?.text ?? '';
  const goalGoesBelow = goalText.length > (isNarrow ? 0 : LONGEST_TITLE);
  const title = goalText && !goalGoesBelow ? goalText : t('guide.untitled');
  const topBar = useBackBar(isNarrow ? undefined : title);
  const notes = [
    { text: t('guide.whyCaution'), detail: guide.caution.text ?? '' },
    { text: t('guide.goal'), detail: goalGoesBelow ? goalText : '' },
    { text: t('memo.title'), detail: guide.memo, icon: PencilIcon },
  ]
    .filter(note => note.detail)
    .map(note => <Note key={note.text} {...note} />);
  const familyButtons = <FamilyButtons onSend={sending.start} />;
  const lesserButtons = (
    <>
      {isNarrow && (
        <Button
          label={t('guide.zoom')}
          icon={ZoomIcon}
          onPress={() => navigation.navigate('Zoom')}
        />
      )}
      {!isTall && familyButtons}
    </>
  );
  const footer = (
    <AppText preset="small" quiet style={layout.centredText}>
      {t('guide.footer')}
    </AppText>
  );

  return (
    <>
      {sending.screenshotUri && (
        <SharedPicture
          entry={open}
          screenshotUri={sending.screenshotUri}
          onDrawn={sending.share}
          onError={sending.giveUp}
        />
      )}
      <Screen
        topBar={readOnly ? topBar : { ...topBar, backLabel: t('common.home') }}
        scrollKey={stepIndex}
        pinned={<StepButtons open={open} show={isWide ? 'all' : 'main'} />}
        pinnedIfRoom={
          !isShort && (
            <>
              {isTall && familyButtons}
              {footer}
            </>
          )
        }
        belowTheFold={
          isShort ? (
            <>
              {lesserButtons}
              {footer}
              {notes}
            </>
          ) : (
            notes.length > 0 && notes
          )
        }
      >
        <CautionBanner caution={guide.caution} />
        {!saved && <Note isProblem text={t('guide.notSaved')} />}
        {!guide.caution.flag && <PictureTip />}
        <GuidePicture guide={guide} step={guide.steps[stepIndex]} />
        <StepCard button={<ListenButton open={open} />} />
        {!isWide && <StepButtons open={open} show="others" />}
        {!isShort && lesserButtons}
      </Screen>
    </>
  );
});

/** `CloseUp` and `StepCard` follow Next at once, and the rest just after. */
export function Guide() {
  return <GuideLayout open={useDeferredValue(useOpenGuide())} />;
}
