import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { Panel } from './panel/Panel';
import { Caption } from './phone/Caption';
import { Phone } from './phone/Phone';

const SIDE_BY_SIDE_WIDTH = 900;

export function Preview() {
  const framed = useWindowDimensions().width >= SIDE_BY_SIDE_WIDTH;
  const [panelOpen, setPanelOpen] = useState(false);

  // Full-screen, only the status bar is free of the app's own controls.
  const statusBarTools = (
    <>
      <Caption />
      <button aria-label="Preview controls" onClick={() => setPanelOpen(true)}>
        Controls
      </button>
    </>
  );

  return (
    <div className={framed ? 'framed' : 'full-screen'}>
      <Phone statusBarTools={framed ? null : statusBarTools} />
      {framed && (
        <div className="side">
          <Panel />
          <Caption />
        </div>
      )}
      {!framed && panelOpen && <Panel onClose={() => setPanelOpen(false)} />}
    </div>
  );
}
