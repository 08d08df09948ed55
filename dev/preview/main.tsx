import { createRoot } from 'react-dom/client';
import './preview.css';
import { automation } from './automation';
import { startFileWorker } from './device/files';
import { Preview } from './Preview';
import { launchApp } from './state/session';

const root = createRoot(document.getElementById('root')!);

if (window.isSecureContext) {
  await startFileWorker();
  window.preview = automation;
  root.render(<Preview />);
  // `?closed` lets a script fill the phone's storage before the first launch.
  if (location.search === '?closed') {
    history.replaceState(null, '', '/');
  } else {
    launchApp();
  }
} else {
  root.render(
    <p>Open the preview at localhost: browsers keep its files only there.</p>,
  );
}
