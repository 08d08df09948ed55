import type { Page } from '@playwright/test';
import type {
  DevState,
  NextAnswerInput,
  PlanStatus,
} from '../../../dev/server/devContract';

type PlainKind = Exclude<NextAnswerInput['kind'], 'model_text'>;

/** The dev routes, called as this phone's install. The app is not told. */
export function serverControls(page: Page, installId: () => Promise<string>) {
  async function call(route: string, change?: object): Promise<DevState> {
    const response = await page.request.fetch(`/dev/${route}`, {
      method: change ? 'PUT' : 'GET',
      headers: { Authorization: `Install ${await installId()}` },
      data: change,
      failOnStatusCode: true,
      // For a kept-alive socket that the server closed at the same moment.
      maxRetries: 1,
    });
    return response.json();
  }

  return {
    serverState: () => call('state'),
    setPlan: (status: PlanStatus) => call('entitlement', { status }),
    setUsage: (count: number) => call('usage', { count }),
    nextAnswer: (
      answer: PlainKind | NextAnswerInput,
      times?: NextAnswerInput['times'],
    ) =>
      call('next-answer', {
        times,
        ...(typeof answer === 'string' ? { kind: answer } : answer),
      }),
  };
}
