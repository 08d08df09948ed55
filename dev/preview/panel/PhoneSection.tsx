import { useControls, type Controls } from '../state/controls';
import { launchApp } from '../state/session';
import { Choice } from './Choice';
import { ControlSwitch } from './ControlSwitch';

/** The app reads these once, at launch. */
function relaunchWith(change: Partial<Controls>) {
  useControls.setState(change);
  launchApp();
}

export function PhoneSection() {
  const controls = useControls();
  return (
    <fieldset>
      <legend>Device</legend>
      <Choice
        label="Phone"
        value={controls.phone}
        options={[
          ['iphone', 'iPhone'],
          ['iphoneHomeButton', 'iPhone with Home button'],
          ['android', 'Android'],
        ]}
        onChange={phone => relaunchWith({ phone })}
      />
      <Choice
        label="Language"
        value={controls.language}
        options={[
          ['en', 'English'],
          ['ja', '日本語'],
        ]}
        onChange={language => relaunchWith({ language })}
      />
      <Choice
        label="Text size"
        value={controls.textSize}
        options={[100, 125, 150, 175, 200].map(size => [size, `${size}%`])}
        onChange={textSize => relaunchWith({ textSize })}
      />
      <Choice
        label="Voice"
        value={controls.voice}
        options={[
          ['installed', 'Installed'],
          ['no_voice', 'None for the language'],
          ['no_engine', 'No speech engine'],
        ]}
        onChange={voice => useControls.setState({ voice })}
      />
      <ControlSwitch control="offline" label="Offline" />
      <ControlSwitch control="photosAllowed" label="Photo permission" />
      <ControlSwitch control="screenReader" label="Screen reader" />
      <ControlSwitch control="storageFull" label="Storage full" />
    </fieldset>
  );
}
