import type { Sheet } from '../state/session';
import { BrowserSheet } from './BrowserSheet';
import { PhotoLibrarySheet } from './PhotoLibrarySheet';
import { SettingsSheet } from './SettingsSheet';
import { ShareSheet } from './ShareSheet';

export function OpenSheet({ sheet }: { sheet: Sheet }) {
  switch (sheet.kind) {
    case 'photos':
      return <PhotoLibrarySheet {...sheet} />;
    case 'share':
      return <ShareSheet {...sheet} />;
    case 'browser':
      return <BrowserSheet {...sheet} />;
    case 'settings':
      return <SettingsSheet />;
  }
}
