import type { ReactElement, ReactNode } from 'react';
import type { PreviewServices } from '../browser/createPreviewServices';

export interface SectionProps {
  services: PreviewServices;
}

export function PanelSection({
  title,
  isOpen,
  children,
}: {
  title: string;
  isOpen?: boolean;
  children: ReactNode;
}): ReactElement {
  return (
    <details open={isOpen}>
      <summary>{title}</summary>
      <div className="section-content">{children}</div>
    </details>
  );
}

interface PanelSelectProps<Value> {
  label: string;
  values: readonly Value[];
  value: Value;
  onChange: (value: Value) => void;
}

export function PanelSelect<Value extends string>({
  label,
  values,
  value,
  onChange,
}: PanelSelectProps<Value>): ReactElement {
  return (
    <label>
      {label}
      <select value={value} onChange={(event) => onChange(event.target.value as Value)}>
        {values.map((optionValue) => (
          <option key={optionValue}>{optionValue}</option>
        ))}
      </select>
    </label>
  );
}
