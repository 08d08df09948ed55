import { returnToApp } from '../device/links';
import { SheetFrame } from './SheetFrame';

function followAppLink(click: MouseEvent) {
  const link = (click.target as Element).closest('a');
  if (link?.protocol === 'kokomaru:') {
    click.preventDefault();
    returnToApp(link.href);
  }
}

export function BrowserSheet({ url }: { url: string }) {
  // Through the preview's own proxy, so that the page's links can be watched.
  const { pathname, search } = new URL(url);
  return (
    <SheetFrame
      title="Browser"
      closeLabel="Back to Kokomaru"
      onClose={returnToApp}
    >
      <iframe
        title="Web page"
        src={pathname + search}
        onLoad={({ currentTarget: frame }) =>
          frame.contentDocument?.addEventListener('click', followAppLink)
        }
      />
    </SheetFrame>
  );
}
