import { RECORD_KEYS } from '../../../src/db/recordKeys';
import { encodeRecord } from '../../../src/db/recordStorage';
import { blankImage } from '../../support/askForm';

/** Each tour calls `look` at every state it reaches. */
export const TOURS = {
  async 'welcome and plan'({ phone, page, t, launch, tap, look }) {
    await launch({ plan: 'none', welcomed: false });
    await look('welcome-1', t('welcome.intro.title'));
    await tap('common.next');
    await look('welcome-2', t('welcome.screenshot.title'));
    await tap('common.next');
    await look('welcome-3', t('welcome.practice.title'));
    await phone.app
      .getByLabel(t('welcome.practice.screen'))
      .click({ position: { x: 200, y: 20 } });
    await look('welcome-hint', t('welcome.practice.hint'));

    const plansAsked = new Promise(resolve =>
      page.route('**/v1/plans', resolve, { times: 1 }),
    );
    await tap('welcome.practice.target');
    await look('welcome-done', t('welcome.practice.wellDone'));
    await look('plan-loading', t('plan.loading'));
    await (await plansAsked).abort();
    await look('plan-unavailable', t('plan.unavailable'));
    await tap('common.retry');
    await look('plan', t('plan.startTrial'));
    await tap('plan.startTrial');
    await look('plan-waiting', t('billing.waiting'));
    await phone.leaveSheet();
    await look('plan-backed-out', t('billing.failures.backed_out'));

    for (const [plan, text] of [
      ['past_due', 'plan.pastDue'],
      ['expired', 'plan.expired'],
    ]) {
      await launch({ plan });
      await tap('home.choose');
      await look(`plan-${plan}`, t(text));
    }
  },

  async asking({ phone, page, t, launch, tap, pick, look }) {
    await launch({ photosAllowed: false });
    await look('home', t('home.questionsLeft', { count: 100 }));
    await tap('home.choose');
    await look('photo-access', t('photoAccess.why'));
    await tap('common.back');
    await phone.set({ photosAllowed: true });

    await phone.app.getByRole('textbox').fill('1 '.repeat(151));
    await look(
      'home-long-goal',
      t('home.goalTooLong', { length: 301, limit: 300 }),
    );
    await tap('home.clear');
    await tap('home.choose');
    await phone.leaveSheet();
    await look('home-nothing-chosen', t('home.choose'));
    await tap('home.choose');
    await phone.pickFile(Buffer.from('not a picture'));
    await look('dialog-bad-picture', t('messages.pictureUnreadable.title'));
    await tap('common.ok');

    await pick('virus');
    await look('reminder-first', t('reminder.providerNote'));
    await phone.setOffline();
    await look('reminder-offline', t('common.offline'));
    await phone.setOffline(false);
    await phone.nextAnswer('hang');
    await tap('reminder.send');
    await look('working', t('working.looking'));
    await page.clock.fastForward(30_000);
    await look('working-slow', t('working.slow'));
    await page.clock.fastForward(30_000);
    await look('failed-timeout', t('working.failures.timed_out'));

    const caution = { reason: 'fake_warning', text: null, region: null };
    const text = JSON.stringify({ caution, steps: 'none' });
    await phone.nextAnswer({ kind: 'model_text', text }, 2);
    await tap('common.retry');
    await look('failed-caution', t('caution.advice.fake_warning'));
    await phone.nextAnswer('daily_limit');
    await tap('common.retry');
    await look(
      'failed-limit',
      t('working.failures.daily_limit', { limit: 100 }),
    );
  },

  async guides({ phone, t, launch, tap, pick, look }) {
    const ask = async kind => {
      await pick(kind);
      await tap('reminder.send');
    };
    const step = (at, total) => t('guide.stepOf', { step: at, total });

    await launch();
    await tap('home.commonGoals.biggerText.label');
    await ask('settings');
    await look('guide-first', t('guide.tip.title'));
    await tap('guide.tip.dismiss');
    await look('guide', step(1, 1));
    await tap('guide.zoom');
    await look('zoom', t('zoom.in'));
    await tap('common.back');
    await tap('guide.nextScreen');
    await look('home-continuing', t('home.awaitingScreenshot'));
    await pick('settings');
    await look('reminder-same', t('reminder.alreadyAsked'));
    await tap('common.back');
    await ask('display');
    await look('guide-swipe', t('guide.lastStep'));
    await tap('guide.done');

    await ask('form');
    await look('guide-type', step(1, 3));
    await tap('common.next');
    await look('guide-middle', step(2, 3));
    await tap('common.next');
    await look('guide-last', step(3, 3));
    await tap('guide.done');
    await ask('virus');
    await look('guide-caution', t('caution.advice.fake_warning'));
    await tap('guide.done');

    await pick('pin');
    await look('reminder', t('reminder.warning'));
    await phone.setStorageFull();
    await tap('reminder.send');
    await look('guide-no-steps-unsaved', t('guide.notSaved'));
  },

  async 'past guides and settings'({
    phone,
    page,
    t,
    launch,
    tap,
    pick,
    look,
  }) {
    await launch({ settings: { pictureTipSeen: true }, blurFails: true });
    await tap('pastGuides.title');
    await look('past-empty', t('pastGuides.empty'));
    await tap('common.back');
    await pick('card');
    await tap('reminder.send');
    await tap('guide.share');
    await look('dialog-share-failed', t('messages.shareFailed.title'));
    await tap('common.ok');
    await tap('memo.title');
    await phone.app.getByRole('textbox').fill(t('settings.sample'));
    await look('memo', t('memo.label'));
    await tap('common.cancel');
    await look('dialog-discard-memo', t('questions.discardMemo.title'));
    await tap('questions.discardMemo.decline');
    await tap('memo.save');
    await tap('guide.done');

    const ids = await phone.readRecord(RECORD_KEYS.guideOrder);
    await phone.writeStorage({
      [RECORD_KEYS.guideOrder]: encodeRecord([...ids, 'lost']),
    });
    await tap('pastGuides.title');
    await look('past', t('pastGuides.damaged'));
    await tap('pastGuides.delete');
    await look('dialog-delete', t('questions.deleteGuide.title'));
    await tap('questions.deleteGuide.decline');
    await tap('common.back');

    await tap('settings.title');
    await look('settings', t('settings.manage'));
    await tap('privacy.title');
    await look('privacy', t('privacy.sections.0.heading'));
    await tap('common.back');
    await tap('settings.deleteAll');
    await look('dialog-delete-all', t('questions.deleteAll.title'));
    await tap('questions.deleteAll.confirm');
    await look('dialog-deleted', t('messages.allDeleted.title'));
    await tap('common.ok');
    await tap('common.back');
    await phone.setOffline();
    await look('home-offline', t('common.offline'));

    await page.route('**/v1/entitlement', () => {});
    await launch({ offline: false });
    await tap('home.choose');
    await look('home-waiting', t('common.oneMoment'));

    await launch({ plan: 'none', welcomed: false, storageFull: true });
    await look('cannot-start', t('recovery.cannotStart'));
  },

  async troubles({ phone, page, t, launch, tap, pick, look }) {
    async function lookAtMessage(name) {
      await look(`dialog-${name}`, t(`messages.${name}.title`));
      await tap('common.ok');
    }

    await launch({ voice: 'no_voice' });
    await tap('home.choose');
    await phone.pickFile(await blankImage(100, 1200).png().toBuffer());
    await lookAtMessage('pictureTooLong');
    await pick('delivery');
    await tap('reminder.send');
    await look('guide-scam-message', t('caution.advice.other'));
    await tap('guide.listen');
    await lookAtMessage('noVoice');
    await phone.set({ voice: 'no_engine' });
    await tap('guide.listen');
    await look('dialog-getVoice', t('questions.getVoice.title'));
    await tap('questions.getVoice.decline');
    await tap('guide.done');

    await phone.setStorageFull();
    await pick('chat');
    await lookAtMessage('storageFull');
    await tap('pastGuides.title');
    await tap('pastGuides.delete');
    await tap('questions.deleteGuide.confirm');
    await lookAtMessage('deleteFailed');

    await page.route('**/v1/entitlement', route => route.abort());
    await launch({ plan: 'none', storageFull: false });
    await tap('home.choose');
    await lookAtMessage('planUnknown');
    await page.unroute('**/v1/entitlement');
    await page.evaluate(() => {
      Intl.NumberFormat = undefined;
    });
    await tap('home.choose');
    await look('crashed', t('recovery.crashed'));
  },
};
