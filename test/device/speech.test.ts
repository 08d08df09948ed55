import { PLATFORMS, settle, startPhone } from './support/startPhone';

const ENGLISH = { language: 'en', rate: 'normal' };

function startSpeech(os) {
  const { device, native, emit } = startPhone(os);
  const outcomes = [];
  const speak = (text, voice = ENGLISH) => {
    device.speech
      .speak(text, voice)
      .then(outcome => outcomes.push(`${text}: ${outcome}`));
    return settle();
  };
  const report = (event, utteranceId) => {
    emit(event, { utteranceId });
    return settle();
  };
  return {
    ...device.speech,
    speak,
    report,
    outcomes,
    tts: native.TextToSpeech,
  };
}

describe.each(PLATFORMS)('speech on %s', os => {
  it('speaks in the given voice and settles at the end', async () => {
    const { speak, report, outcomes, tts } = startSpeech(os);

    await speak('押します', { language: 'ja', rate: 'slow' });
    expect(tts.setDefaultLanguage).toHaveBeenCalledWith('ja-JP');
    expect(tts.setDefaultRate).toHaveBeenCalledWith(0.4, false);
    expect(tts.speak).toHaveBeenCalledWith('押します', {});
    expect(outcomes).toEqual([]);

    await report('tts-finish', 1);
    expect(outcomes).toEqual(['押します: ended']);
    expect(tts.removeListeners).toHaveBeenCalledTimes(
      tts.addListener.mock.calls.length,
    );
  });

  it('replaces a sentence, whose late events do not end the new one', async () => {
    const { speak, report, outcomes, tts } = startSpeech(os);
    await speak('one');
    tts.stop.mockClear();

    await speak('two');
    await report('tts-cancel', 1);

    expect(tts.stop.mock.calls).toEqual([os === 'ios' ? [false] : []]);
    expect(outcomes).toEqual(['one: ended']);
  });

  it('says nothing that was replaced or stopped before it began', async () => {
    const { speak, stop, outcomes, tts } = startSpeech(os);

    speak('one');
    speak('two');
    stop();
    await settle();

    expect(tts.speak).not.toHaveBeenCalled();
    expect(outcomes).toEqual(['one: ended', 'two: ended']);
  });

  it('stays silent without a voice for the language', async () => {
    const { speak, outcomes, tts } = startSpeech(os);
    tts.setDefaultLanguage.mockRejectedValue({ code: 'not_found' });

    await speak('one');

    expect(outcomes).toEqual(['one: no_voice']);
    expect(tts.speak).not.toHaveBeenCalled();
  });

  it('ends when the engine refuses the text', async () => {
    const { speak, outcomes, tts } = startSpeech(os);
    tts.speak.mockRejectedValue({ code: 'synthesis_error' });
    await speak('one');
    expect(outcomes).toEqual(['one: ended']);
  });
});

it('speaks past the silent switch on iOS, which has no error event', async () => {
  const { speak, tts } = startSpeech('ios');
  await speak('one');
  expect(tts.setIgnoreSilentSwitch).toHaveBeenCalledWith('ignore');
  expect(tts.addListener).not.toHaveBeenCalledWith('tts-error');
});

it('ends on an Android error that arrives before the id does', async () => {
  const { speak, report, outcomes, tts } = startSpeech('android');
  tts.speak.mockImplementation(async () => {
    report('tts-error', 'id');
    return 'id';
  });
  await speak('one');
  expect(outcomes).toEqual(['one: ended']);
});

it('reports a missing Android engine and offers to install one', async () => {
  const { speak, installEngine, outcomes, tts } = startSpeech('android');
  for (const call of [tts.getInitStatus, tts.stop, tts.requestInstallEngine]) {
    call.mockRejectedValue({ code: 'no_engine' });
  }

  await speak('one');
  installEngine();
  await settle();

  expect(outcomes).toEqual(['one: no_engine']);
  expect(tts.requestInstallEngine).toHaveBeenCalledTimes(1);
});
