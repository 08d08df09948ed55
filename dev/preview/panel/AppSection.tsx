import { returnToApp } from '../device/links';
import { shareIntoApp } from '../device/photos';
import { eraseApp } from '../eraseApp';
import { showSheet, useSession } from '../state/session';

const chooseAndShareIn = () =>
  showSheet({
    kind: 'photos',
    onPick: picture => (picture ? shareIntoApp(picture) : returnToApp()),
  });

const relaunch = () => location.reload();

export function AppSection() {
  const sheetOpen = useSession(session => session.sheet !== null);
  return (
    <fieldset className="actions">
      <legend>App</legend>
      <button disabled={sheetOpen} onClick={chooseAndShareIn}>
        Share a picture in
      </button>
      <button onClick={relaunch}>Relaunch</button>
      <button onClick={() => eraseApp().then(relaunch)}>Fresh install</button>
    </fieldset>
  );
}
