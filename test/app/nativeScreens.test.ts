import { screen } from '@testing-library/react-native';
import { storedGuides } from '../support/storedGuides';
import {
  pause,
  pressSystemBack,
  renderApp,
  setTextScale,
  tap,
} from './support/renderApp';

async function openPastGuide() {
  await renderApp(storedGuides(1).storage);
  for (const name of ['Skip', 'Not now', 'Past guides', /^Goal 1/]) {
    await tap(name);
  }
}

test('a guide, its zoom and its memo draw with native components', async () => {
  await openPastGuide();
  await tap('Next');
  expect(screen.getByText('Step 2 of 3')).toBeOnTheScreen();
  await tap('Zoom');
  await tap('Bigger');
  expect(screen.getByLabelText('Your screenshot, enlarged')).toBeOnTheScreen();
  await tap('Back');
  await tap('Memo');
  expect(screen.getByText('0 / 1000')).toBeOnTheScreen();
});

test("the layout follows the phone's text size as it changes", async () => {
  await openPastGuide();
  expect(screen.queryByText('What you asked')).toBeNull();
  setTextScale(2);
  expect(screen.getByText('What you asked')).toBeOnTheScreen();
});

test("the system's Back closes a dialog before the screen, and a double press counts once", async () => {
  await openPastGuide();
  pressSystemBack();
  pressSystemBack();
  await pause();
  await tap('Delete');

  pressSystemBack();
  pressSystemBack();

  expect(screen.queryByText('Delete this guide?')).toBeNull();
  expect(screen.getByText('Goal 1')).toBeOnTheScreen();
});

test("the system's Back turns a welcome page back", async () => {
  await renderApp();
  await tap('Next');
  await tap('Next');
  pressSystemBack();
  expect(screen.getByText('Page 2 of 3')).toBeOnTheScreen();
});
