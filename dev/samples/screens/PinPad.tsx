import { Delete, LockKeyhole } from 'lucide-react';
import { Phone, TitleBar, type ScreenProps } from './parts';

export function PinPad({ t }: ScreenProps) {
  return (
    <Phone theme="night">
      <TitleBar title={t('Bank account', '銀行口座')} />
      <main className="centred">
        <LockKeyhole size={44} />
        <h1>{t('Enter your PIN', '暗証番号を入力')}</h1>
        <p>
          {t('The 4 digits of your cash card', 'キャッシュカードの4けたの番号')}
        </p>
        <div className="dots row">
          <i />
          <i />
          <i />
          <i />
        </div>
        <div className="keypad">
          {[...'1234567890'].map(digit => (
            <big key={digit}>{digit}</big>
          ))}
          <Delete size={30} />
        </div>
      </main>
    </Phone>
  );
}
