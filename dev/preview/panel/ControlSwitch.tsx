import { useControls } from '../state/controls';

interface Props {
  control: 'offline' | 'photosAllowed' | 'screenReader' | 'storageFull';
  label: string;
}

export function ControlSwitch({ control, label }: Props) {
  return (
    <label className="switch">
      {label}
      <input
        type="checkbox"
        role="switch"
        checked={useControls(controls => controls[control])}
        onChange={({ target }) =>
          useControls.setState({ [control]: target.checked })
        }
      />
    </label>
  );
}
