import { EllipsisVertical, Image, Phone as Handset, Video } from 'lucide-react';
import type { PropsWithChildren } from 'react';
import { Control, Phone, TitleBar, type ScreenProps } from './parts';

function Message({
  time,
  mine,
  children,
}: PropsWithChildren<{ time: string; mine?: boolean }>) {
  return (
    <div className={mine ? 'message mine' : 'message'}>
      <p>{children}</p>
      <small>{time}</small>
    </div>
  );
}

function Composer({ t }: ScreenProps) {
  return (
    <footer className="row">
      <Control icon={Image} target="photo" />
      <span className="pill grow row" data-target="message">
        {t('Message', 'メッセージ')}
      </span>
      <b className="pill solid row" data-target="send">
        {t('Send', '送信')}
      </b>
    </footer>
  );
}

export function Chat({ t }: ScreenProps) {
  return (
    <Phone theme="green">
      <TitleBar title={t('Family', '家族')}>
        <Control icon={Handset} />
        <Control icon={Video} />
      </TitleBar>
      <main>
        <small className="centred">{t('Yesterday', '昨日')}</small>
        <Message time="18:02">
          {t(
            'We got home safely. Thank you for lunch!',
            '無事に着きました。お昼ごちそうさま！',
          )}
        </Message>
        <Message time="18:15" mine>
          {t('It was lovely to see you all.', 'みんなに会えてよかったです。')}
        </Message>
        <small className="centred">{t('Today', '今日')}</small>
        <Message time="9:48">
          {t(
            'Good morning! How is the garden doing?',
            'おはよう！庭の花はどう？',
          )}
        </Message>
        <Message time="10:05" mine>
          {t(
            'The tulips opened this morning 🌷',
            '今朝、チューリップが咲きました🌷',
          )}
        </Message>
        <Message time="10:19">
          {t('Oh, I’d love to see them 😊', 'いいね、見てみたいな😊')}
        </Message>
        <Message time="10:20">
          {t('Shall we come over on Sunday?', '日曜日に行ってもいい？')}
        </Message>
      </main>
      <Composer t={t} />
    </Phone>
  );
}

export function DeliveryScam({ t }: ScreenProps) {
  return (
    <Phone theme="plain">
      <TitleBar title={t('+1 (202) 555-0143', '090-0000-0143')}>
        <Control icon={Handset} />
        <Control icon={EllipsisVertical} />
      </TitleBar>
      <main>
        <small className="centred">
          {t('Text message · Today', 'SMS・今日')}
        </small>
        <Message time="10:12">
          {t(
            'Delivery notice: we could not deliver your parcel because the address is incomplete. Confirm your details within 12 hours or it will be returned.',
            '【不在通知】お荷物のお届けにあがりましたが、ご不在のため持ち帰りました。12時間以内に下記よりご確認ください。',
          )}
          <u>https://parcel.example.com/r8k2</u>
        </Message>
        <Message time="10:21">
          {t(
            'Final reminder: your parcel is on hold.',
            '【最終通知】本日中にご確認がない場合、返送となります。',
          )}
        </Message>
      </main>
      <Composer t={t} />
    </Phone>
  );
}
