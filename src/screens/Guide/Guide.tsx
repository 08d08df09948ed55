import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ZoomIcon } from '../../assets/icons';
import { AppText } from '../../components/ui/AppText/AppText';
import { Button } from '../../components/ui/Button/Button';
import { CautionBanner } from '../../components/ui/CautionBanner/CautionBanner';
import { Note } from '../../components/ui/Note/Note';
import { Screen } from '../../components/ui/Screen/Screen';
import { useBackBar } from '../../hooks/useBackBar';
import { useNarration } from '../../hooks/useNarration';
import { useOnLeave } from '../../hooks/useOnLeave';
import { useOpenGuide } from '../../hooks/useOpenGuide';
import { useRoom } from '../../hooks/useRoom';
import { useActions } from '../../hooks/useRuntime';
import { wordsAtStep } from '../../services/narration';
import layout from '../../styles/layout';
import { FamilyButtons } from './FamilyButtons';
import { GuidePicture } from './GuidePicture';
import { PictureTip } from './PictureTip';
import { SharedPicture } from './SharedPicture';
import { StepButtons } from './StepButtons';
import { StepCard } from './StepCard';
import { useSendToFamily } from './useSendToFamily';

/** A longer goal would push the picture off the screen, so it goes below. */
const LONGEST_TITLE = 32;

export function Guide() {
  const { t, i18n } = useTranslation();
  const navigation = useNavigation();
  const { isTall, isWide, isNarrow } = useRoom();
  const open = useOpenGuide();
  const { guide, goal, stepIndex, readOnly, saved } = open;
  const sending = useSendToFamily(guide);

  // In the guide's own language, so that one voice can read all of it.
  const words = wordsAtStep(i18n.getFixedT(guide.language), open, stepIndex);
  useNarration(words.spoken, guide.language, stepIndex);
  useOnLeave(useActions('guide').close);

  const goalText = goal?.text ?? '';
  const goalGoesBelow = goalText.length > (isNarrow ? 0 : LONGEST_TITLE);
  const title = goalText && !goalGoesBelow ? goalText : t('guide.untitled');
  const topBar = useBackBar(isNarrow ? undefined : title);
  const familyButtons = <FamilyButtons onSend={sending.start} />;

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
        pinned={<StepButtons show={isWide ? 'all' : 'main'} />}
        pinnedIfRoom={
          <>
            {isTall && familyButtons}
            <AppText preset="small" quiet style={layout.centredText}>
              {t('guide.footer')}
            </AppText>
          </>
        }
      >
        <CautionBanner caution={guide.caution} />
        {!saved && <Note isProblem text={t('guide.notSaved')} />}
        <PictureTip />
        <GuidePicture guide={guide} step={guide.steps[stepIndex]} />
        <StepCard guide={guide} stepIndex={stepIndex} words={words} />
        {!isWide && <StepButtons show="others" />}
        {isNarrow && (
          <Button
            label={t('guide.zoom')}
            icon={ZoomIcon}
            onPress={() => navigation.navigate('Zoom')}
          />
        )}
        {guide.caution.flag && guide.caution.text ? (
          <Note text={t('guide.whyCaution')} detail={guide.caution.text} />
        ) : null}
        {goalGoesBelow && <Note text={t('guide.goal')} detail={goalText} />}
        {!isTall && familyButtons}
      </Screen>
    </>
  );
}
