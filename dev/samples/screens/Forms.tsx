import {
  CalendarDays,
  CreditCard,
  ShoppingBag,
  Stethoscope,
} from 'lucide-react';
import type { PropsWithChildren } from 'react';
import { Item, Phone, TitleBar, type ScreenProps } from './parts';

function Field({
  label,
  target,
  children,
}: PropsWithChildren<{ label: string; target?: string }>) {
  return (
    <div className="field">
      <h3>{label}</h3>
      <div className="row" aria-label={label} data-target={target}>
        {children}
      </div>
    </div>
  );
}

export function Booking({ t }: ScreenProps) {
  return (
    <Phone theme="grouped teal">
      <TitleBar title={t('Book a visit', '診察の予約')} />
      <main>
        <section>
          <Item
            icon={Stethoscope}
            colour="#0b7f86"
            title={t('General check-up', '定期健診')}
            detail={t('About 30 minutes', '30分ほどかかります')}
          />
          <Item
            icon={CalendarDays}
            colour="#0b7f86"
            title={t('Tuesday 13 April', '4月13日（火）')}
            detail={t('10:30 in the morning', '午前10時30分')}
          />
        </section>
        <Field label={t('Your name', 'お名前')} target="name">
          <span className="quiet">
            {t('First and last name', '姓と名を入力')}
          </span>
        </Field>
        <Field label={t('Phone number', '電話番号')} target="phone">
          <span className="quiet">{t('Mobile or home', '携帯または自宅')}</span>
        </Field>
        <small>
          {t(
            'We will remind you the day before. Please arrive ten minutes early.',
            '前日にお知らせをお送りします。当日は10分前までにお越しください。',
          )}
        </small>
        <b className="button solid" data-target="book">
          {t('Book now', '予約する')}
        </b>
      </main>
    </Phone>
  );
}

export function CardPayment({ t }: ScreenProps) {
  return (
    <Phone theme="grouped">
      <TitleBar title={t('Payment', 'お支払い')} />
      <main>
        <section>
          <Item
            icon={ShoppingBag}
            colour="#f29111"
            title={t('Wool cardigan', 'ウールのカーディガン')}
            detail={t('Size M, free delivery', 'Mサイズ・送料無料')}
          >
            <b>{t('$48.00', '4,800円')}</b>
          </Item>
        </section>
        <Field label={t('Card number', 'カード番号')}>
          <span className="grow">
            <p data-target="cardNumber">4242 4242 4242 4242</p>
          </span>
          <CreditCard className="quiet" />
        </Field>
        <div className="pair">
          <Field label={t('Expiry date', '有効期限')}>12 / 34</Field>
          <Field label={t('Security code', 'セキュリティコード')}>•••</Field>
        </div>
        <small>
          {t(
            'Your card will be charged as soon as you confirm.',
            'ご注文の確定と同時に、カードに請求されます。',
          )}
        </small>
        <b className="button solid" data-target="pay">
          {t('Pay $48.00', '4,800円を支払う')}
        </b>
        <b className="button" data-target="cancel">
          {t('Cancel', 'やめる')}
        </b>
      </main>
    </Phone>
  );
}
