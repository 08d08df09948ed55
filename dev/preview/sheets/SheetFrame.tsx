import type { ReactNode } from 'react';
import './sheets.css';

interface Props {
  title: string;
  closeLabel: string;
  onClose(): void;
  children: ReactNode;
}

export function SheetFrame({ title, closeLabel, onClose, children }: Props) {
  return (
    <div className="scrim">
      <section className="sheet" role="dialog" aria-label={title}>
        <header>
          <h2>{title}</h2>
          <button onClick={() => onClose()}>{closeLabel}</button>
        </header>
        {children}
      </section>
    </div>
  );
}
