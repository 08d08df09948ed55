import BatteryFull from 'lucide-react-native/icons/battery-full';
import Plane from 'lucide-react-native/icons/plane';
import Wifi from 'lucide-react-native/icons/wifi';
import { useMemo, type CSSProperties, type ReactNode } from 'react';
import {
  SafeAreaInsetsContext,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { OpenSheet } from '../sheets/OpenSheet';
import { useControls } from '../state/controls';
import { useSession } from '../state/session';
import './phone.css';
import { PHONE_MODELS } from './phoneModels';
import { RunningApp } from './RunningApp';

export function Phone({ statusBarTools }: { statusBarTools: ReactNode }) {
  const { phone, language, offline } = useControls();
  const launch = useSession(session => session.running && session.launch);
  const sheet = useSession(session => session.sheet);
  const app = useMemo(() => launch && <RunningApp key={launch} />, [launch]);

  const { insets } = PHONE_MODELS[phone];
  const insetVariables = {
    '--inset-top': `${insets.top}px`,
    '--inset-bottom': `${insets.bottom}px`,
  } as CSSProperties;
  const Connection = offline ? Plane : Wifi;

  return (
    <main className={`phone ${phone}`} style={insetVariables}>
      <div className="screen">
        <div id="app" lang={language} inert={sheet !== null}>
          {/* The provider measures the screen, but a browser has no notch. */}
          <SafeAreaProvider>
            <SafeAreaInsetsContext value={insets}>{app}</SafeAreaInsetsContext>
          </SafeAreaProvider>
        </div>
        {sheet && <OpenSheet sheet={sheet} />}
        <div className="status-bar">
          <span aria-hidden>9:41</span>
          {statusBarTools ?? (
            <span className="status-icons" aria-hidden>
              <Connection size={17} strokeWidth={2.5} color="white" />
              <BatteryFull size={22} color="white" />
            </span>
          )}
        </div>
      </div>
    </main>
  );
}
