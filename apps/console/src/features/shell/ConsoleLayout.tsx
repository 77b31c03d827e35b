import { Layout } from 'antd';
import type { ReactElement } from 'react';
import { Outlet, ScrollRestoration } from 'react-router';

import { QueryState } from '@/components/QueryState';
import { SignInPage } from '@/features/sign-in/SignInPage';
import { useCatalogQuery } from '@/services/catalog';
import { useSessionToken } from '@/services/session';

import styles from './ConsoleLayout.module.css';
import { NavigationPanel } from './NavigationPanel';

/** Without a session, any address shows the sign-in page, and then its own page. */
export function ConsoleLayout(): ReactElement {
  const token = useSessionToken();
  return token ? <SignedInLayout key={token} /> : <SignInPage />;
}

function SignedInLayout(): ReactElement {
  const catalogQuery = useCatalogQuery();
  return (
    <Layout hasSider>
      <NavigationPanel />
      <main className={styles.content}>
        <QueryState query={catalogQuery}>{(catalog) => <Outlet context={catalog} />}</QueryState>
      </main>
      <ScrollRestoration />
    </Layout>
  );
}
