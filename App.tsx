import { useMemo } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { DialogLayer } from './src/components/ui/DialogLayer/DialogLayer';
import { WaitNotice } from './src/components/ui/WaitNotice/WaitNotice';
import { useLaunch } from './src/hooks/useLaunch';
import { PhoneContext } from './src/hooks/usePhone';
import { RuntimeContext } from './src/hooks/useRuntime';
import { createTranslator } from './src/localization/createTranslator';
import { createLocale } from './src/localization/locale';
import { AppNavigator } from './src/navigation/AppNavigator';
import { Launching } from './src/screens/Launching/Launching';
import { Recovery } from './src/screens/Recovery/Recovery';
import type { RuntimeInputs } from './src/store/runtime';
import { createTapGuard } from './src/utils/tapGuard';

export default function App(inputs: RuntimeInputs) {
  const { device } = inputs;
  const phone = useMemo(
    () => ({
      device,
      locale: createLocale(device.preferredLocales()),
      isDeliberateTap: createTapGuard(),
    }),
    [device],
  );
  const { language } = phone.locale;
  const translator = useMemo(() => createTranslator(language), [language]);
  const { runtime, failed, retry } = useLaunch(inputs, language);

  return (
    <PhoneContext value={phone}>
      <I18nextProvider i18n={translator}>
        <GestureHandlerRootView>
          <StatusBar barStyle="light-content" />
          {runtime && (
            <RuntimeContext value={runtime}>
              <DialogLayer>
                <AppNavigator />
                <WaitNotice />
              </DialogLayer>
            </RuntimeContext>
          )}
          {failed && <Recovery problem="cannotStart" onRecover={retry} />}
          {!runtime && !failed && <Launching />}
        </GestureHandlerRootView>
      </I18nextProvider>
    </PhoneContext>
  );
}
