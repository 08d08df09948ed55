import type { Answer, Caution, Question } from '../../contract/guide';
import type { Picture } from '../db/records';
import type { Api } from './api';
import { ApiError, type ApiFailure } from './apiError';
import type { Files } from './device/device';

export interface AskFailure {
  failure: ApiFailure | 'picture_missing';
  caution?: Caution;
}

type AskResult = { answer: Answer } | AskFailure;

async function buildForm(files: Files, picture: Picture, question: Question) {
  const form = new FormData();
  const { previous, ...texts } = question;
  const fields = { ...texts, previous: previous && JSON.stringify(previous) };
  for (const [name, value] of Object.entries(fields)) {
    if (value) {
      form.append(name, value);
    }
  }
  await files.attach(form, 'image', files.uriOf(picture.imageUri));
  return form;
}

/** A caution from an earlier try stands even if this one overlooks it. */
function withCaution(result: AskResult, caution?: Caution | null): AskResult {
  if (!caution?.flag) {
    return result;
  }
  const wasFake = caution.reason === 'fake_warning';
  if ('failure' in result) {
    return result.caution?.flag && !wasFake ? result : { ...result, caution };
  }
  const { answer } = result;
  // The server keeps steps out of a fake warning only when it is told of one.
  if (wasFake && answer.caution.reason !== 'fake_warning') {
    return { failure: 'unreadable_answer', caution };
  }
  return answer.caution.flag ? result : { answer: { ...answer, caution } };
}

/** Sends the question, and once more if the answer is malformed. */
export async function ask(
  { api, files }: { api: Pick<Api, 'askForGuide'>; files: Files },
  picture: Picture,
  question: Question,
  signal: AbortSignal,
  earlierCaution: Caution | null,
): Promise<AskResult> {
  async function attempt(): Promise<AskResult> {
    try {
      const form = await buildForm(files, picture, question);
      return { answer: await api.askForGuide(form, signal) };
    } catch (error) {
      return error instanceof ApiError
        ? { failure: error.kind, caution: error.caution }
        : { failure: 'picture_missing' };
    }
  }

  const first = await attempt();
  if ('answer' in first || first.failure !== 'unreadable_answer') {
    return withCaution(first, earlierCaution);
  }
  return withCaution(
    withCaution(await attempt(), first.caution),
    earlierCaution,
  );
}
