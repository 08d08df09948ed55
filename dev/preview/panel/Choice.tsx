import { useId } from 'react';

interface Props<Value> {
  label: string;
  value: Value;
  options: [value: Value, label: string][];
  onChange(value: Value): void;
  disabled?: boolean;
}

export function Choice<Value extends string | number>({
  label,
  value,
  options,
  onChange,
  disabled,
}: Props<Value>) {
  const id = useId();
  const labels = new Map(options);
  // Asks and scripts can set a value that the panel does not offer.
  const values = [...new Set([...labels.keys(), value])];
  return (
    <div className="choice">
      <label htmlFor={id}>{label}</label>
      <select
        id={id}
        value={value}
        disabled={disabled}
        onChange={({ target }) => onChange(values[target.selectedIndex]!)}
      >
        {values.map(option => (
          <option key={option} value={option}>
            {labels.get(option) ?? option}
          </option>
        ))}
      </select>
    </div>
  );
}
