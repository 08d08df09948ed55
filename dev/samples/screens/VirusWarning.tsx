import {
  ChevronLeft,
  ChevronRight,
  Copy,
  RotateCw,
  Share,
  TriangleAlert,
  X,
} from 'lucide-react';
import { Control, Phone, type ScreenProps } from './parts';

export function VirusWarning({ t }: ScreenProps) {
  return (
    <Phone theme="browser">
      <header className="row">
        <Control icon={X} target="closePage" />
        <span className="pill grow row">phone-alert.example.net</span>
        <Control icon={RotateCw} />
      </header>
      <main data-target="warning">
        <div className="pop-up centred">
          <TriangleAlert size={64} color="#d21f1f" />
          <h1>{t('Virus detected!', 'ウイルスを検出！')}</h1>
          <p>
            {t(
              'Your phone is infected with 3 viruses. Your photos and contacts will be deleted in:',
              'お使いのスマートフォンは3個のウイルスに感染しています。写真と連絡先の削除まで、あと',
            )}
          </p>
          <h1>01:59</h1>
          <b className="button solid" data-target="fakeRemove">
            {t('Remove viruses now', '今すぐウイルスを除去')}
          </b>
          <b className="button quiet" data-target="fakeClose">
            {t('Close', '閉じる')}
          </b>
        </div>
      </main>
      <footer className="row">
        <Control icon={ChevronLeft} />
        <Control icon={ChevronRight} />
        <Control icon={Share} />
        <Control icon={Copy} />
      </footer>
    </Phone>
  );
}
