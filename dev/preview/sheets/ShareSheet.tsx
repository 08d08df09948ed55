import { SheetFrame } from './SheetFrame';

interface Props {
  pictureUrl: string;
  onClose(): void;
}

export function ShareSheet({ pictureUrl, onClose }: Props) {
  return (
    <SheetFrame title="Share" closeLabel="Close" onClose={onClose}>
      <img className="shared-picture" src={pictureUrl} alt="Shared picture" />
      <a className="sheet-action" href={pictureUrl} download="kokomaru.jpg">
        Save to this computer
      </a>
    </SheetFrame>
  );
}
