/** @jsxRuntime automatic */
import type { ReactNode } from 'react';
import { renderToStaticMarkup } from 'react-dom/server';
import { BILLING_RETURN_URL } from '../../../contract/billing';
import { CheckoutPage } from './CheckoutPage';
import { EndPage } from './EndPage';
import type { FramedPage } from './Frame';
import type { PageProps } from './pageProps';
import { PortalPage } from './PortalPage';
import { RestorePage } from './RestorePage';

const MISSING_PAGE: FramedPage = {
  language: 'en',
  returnUrl: BILLING_RETURN_URL,
  state: 'abandoned',
};

function Page({ page, ...rest }: PageProps) {
  if (page.state !== 'open') {
    return <EndPage page={page} />;
  }
  switch (page.purpose) {
    case 'checkout':
      return <CheckoutPage page={page} {...rest} />;
    case 'restore':
      return <RestorePage page={page} {...rest} />;
    case 'portal':
      return <PortalPage page={page} {...rest} />;
  }
}

const toHtml = (page: ReactNode) =>
  `<!doctype html>${renderToStaticMarkup(page)}`;

export const renderPage = (props: PageProps) => toHtml(<Page {...props} />);

export const renderMissingPage = () => toHtml(<EndPage page={MISSING_PAGE} />);
