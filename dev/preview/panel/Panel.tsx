import { AppSection } from './AppSection';
import './panel.css';
import { PhoneSection } from './PhoneSection';
import { ServerSection } from './ServerSection';

export function Panel({ onClose }: { onClose?(): void }) {
  return (
    <aside className="panel" aria-label="Control panel">
      <header>
        <h1>Kokomaru preview</h1>
        {onClose && <button onClick={onClose}>Hide controls</button>}
      </header>
      <ServerSection />
      <PhoneSection />
      <AppSection />
    </aside>
  );
}
