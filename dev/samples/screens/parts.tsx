import {
  BatteryFull,
  ChevronLeft,
  Signal,
  Wifi,
  type LucideIcon,
} from 'lucide-react';
import type { PropsWithChildren } from 'react';

export interface ScreenProps {
  t(english: string, japanese: string): string;
}

export function Phone({
  theme,
  children,
}: PropsWithChildren<{ theme: string }>) {
  return (
    <div className={`phone ${theme}`}>
      <div className="status-bar row">
        <b className="grow">10:24</b>
        <Signal size={17} strokeWidth={3} />
        <Wifi size={18} strokeWidth={2.6} />
        <BatteryFull size={25} />
      </div>
      {children}
    </div>
  );
}

export function TitleBar({
  title,
  children,
}: PropsWithChildren<{ title: string }>) {
  return (
    <header className="row">
      <span className="control" data-target="back">
        <ChevronLeft size={30} />
      </span>
      <h2 className="grow">{title}</h2>
      {children}
    </header>
  );
}

export function Control({
  icon: Icon,
  target,
}: {
  icon: LucideIcon;
  target?: string;
}) {
  return (
    <span className="control" data-target={target}>
      <Icon />
    </span>
  );
}

interface ItemProps {
  icon: LucideIcon;
  colour: string;
  title: string;
  detail: string;
  target?: string;
}

export function Item({
  icon: Icon,
  colour,
  title,
  detail,
  target,
  children,
}: PropsWithChildren<ItemProps>) {
  return (
    <div className="row">
      <span className="badge" style={{ background: colour }}>
        <Icon size={21} />
      </span>
      <div className="grow">
        <p data-target={target}>{title}</p>
        <small>{detail}</small>
      </div>
      {children}
    </div>
  );
}
