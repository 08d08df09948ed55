import { returnToApp } from '../device/links';
import { ControlSwitch } from '../panel/ControlSwitch';
import { SheetFrame } from './SheetFrame';

export function SettingsSheet() {
  return (
    <SheetFrame
      title="Phone settings"
      closeLabel="Back to Kokomaru"
      onClose={returnToApp}
    >
      <h3>Allow Kokomaru to access</h3>
      <ControlSwitch control="photosAllowed" label="Photos" />
    </SheetFrame>
  );
}
