import {
  BatteryMedium,
  Bell,
  Bluetooth,
  ChevronRight,
  HardDrive,
  Info,
  Search,
  Sun,
  SunDim,
  Volume2,
  Wifi,
} from 'lucide-react';
import type { ComponentProps } from 'react';
import { Item, Phone, TitleBar, type ScreenProps } from './parts';

function Link(props: ComponentProps<typeof Item>) {
  return (
    <Item {...props}>
      <ChevronRight size={20} color="#a5a8b0" />
    </Item>
  );
}

export function Settings({ t }: ScreenProps) {
  return (
    <Phone theme="grouped">
      <main>
        <h1>{t('Settings', '設定')}</h1>
        <div className="pill row">
          <Search size={19} />
          {t('Search', '検索')}
        </div>
        <section>
          <Link
            icon={Wifi}
            colour="#1f7aec"
            title="Wi-Fi"
            detail={t('Connected', '接続済み')}
          />
          <Link
            icon={Bluetooth}
            colour="#4b5bdc"
            title="Bluetooth"
            detail={t('Off', 'オフ')}
          />
        </section>
        <section>
          <Link
            icon={Bell}
            colour="#ec4a3f"
            title={t('Notifications', '通知')}
            detail={t('Banners, history', 'お知らせ、履歴')}
          />
          <Link
            icon={Sun}
            colour="#f29111"
            title={t('Display', '画面表示')}
            detail={t('Brightness, text size', '明るさ、文字サイズ')}
            target="display"
          />
          <Link
            icon={Volume2}
            colour="#e83e77"
            title={t('Sound', '音とバイブ')}
            detail={t('Volume, ringtone', '音量、着信音')}
          />
        </section>
        <section>
          <Link
            icon={BatteryMedium}
            colour="#2da94f"
            title={t('Battery', 'バッテリー')}
            detail={t('96% left', '残り96%')}
          />
          <Link
            icon={HardDrive}
            colour="#139aa8"
            title={t('Storage', 'ストレージ')}
            detail={t('41 GB of 128 GB used', '128 GB中 41 GBを使用')}
          />
          <Link
            icon={Info}
            colour="#7c808a"
            title={t('About phone', '端末情報')}
            detail={t('Model, updates', '機種、更新')}
          />
        </section>
      </main>
    </Phone>
  );
}

function Slider({
  at,
  label,
  target,
}: {
  at: string;
  label: string;
  target?: string;
}) {
  return (
    <div className="slider grow row">
      <span className="filled" style={{ width: at }} />
      <span className="knob" aria-label={label} data-target={target} />
    </div>
  );
}

function Toggle({ label, on }: { label: string; on?: boolean }) {
  return (
    <div className="row">
      <span className="grow">{label}</span>
      <span className={on ? 'toggle on' : 'toggle'}>
        <span className="knob" />
      </span>
    </div>
  );
}

export function Display({ t }: ScreenProps) {
  const brightness = t('Brightness', '明るさ');
  const textSize = t('Text size', '文字サイズ');
  return (
    <Phone theme="grouped">
      <TitleBar title={t('Display', '画面表示')} />
      <main>
        <h3>{brightness}</h3>
        <section>
          <div className="row">
            <SunDim size={20} />
            <Slider at="62%" label={brightness} />
            <Sun />
          </div>
          <Toggle label={t('Adjust automatically', '自動で調整')} on />
          <Toggle label={t('Dark theme', 'ダークモード')} />
        </section>
        <h3>{textSize}</h3>
        <section>
          <div className="row">
            <small>{t('A', 'あ')}</small>
            <Slider at="32%" label={textSize} target="textSize" />
            <big>{t('A', 'あ')}</big>
          </div>
          <div className="row quiet">
            {t(
              'Messages and menus will look like this.',
              'この大きさで表示されます。',
            )}
          </div>
          <Toggle label={t('Bold letters', '太字にする')} />
        </section>
        <h3>{t('Other', 'その他')}</h3>
        <section>
          <Toggle label={t('Auto-rotate', '自動回転')} on />
          <Toggle label={t('Night light', '夜間モード')} />
        </section>
      </main>
    </Phone>
  );
}
