import { createBrowserRouter } from 'react-router';

import { AttractionsPage } from '@/features/attractions/AttractionsPage';
import { AuditPage } from '@/features/audit/AuditPage';
import { DashboardPage } from '@/features/dashboard/DashboardPage';
import { FeedbackPage } from '@/features/feedback/FeedbackPage';
import { GuidesPage } from '@/features/guides/GuidesPage';
import { HousingSyncPage } from '@/features/housing/HousingSyncPage';
import { MerchantImportPage } from '@/features/merchant-import/MerchantImportPage';
import { MerchantsPage } from '@/features/merchants/MerchantsPage';
import { ModerationPage } from '@/features/moderation/ModerationPage';
import { PoliciesPage } from '@/features/policies/PoliciesPage';
import { ReportsPage } from '@/features/reports/ReportsPage';
import { SettingsPage } from '@/features/settings/SettingsPage';
import { ConsoleLayout } from '@/features/shell/ConsoleLayout';
import { CrashPage, NotFoundPage } from '@/features/shell/ErrorPages';
import { UsersPage } from '@/features/users/UsersPage';
import { WebsitesPage } from '@/features/websites/WebsitesPage';

export const router = createBrowserRouter(
  [
    {
      Component: ConsoleLayout,
      ErrorBoundary: CrashPage,
      children: [
        { index: true, Component: DashboardPage },
        { path: 'moderation', Component: ModerationPage },
        { path: 'reports', Component: ReportsPage },
        { path: 'users', Component: UsersPage },
        { path: 'feedback', Component: FeedbackPage },
        { path: 'merchants', Component: MerchantsPage },
        { path: 'merchant-import', Component: MerchantImportPage },
        { path: 'housing-sync', Component: HousingSyncPage },
        { path: 'guides', Component: GuidesPage },
        { path: 'attractions', Component: AttractionsPage },
        { path: 'websites', Component: WebsitesPage },
        { path: 'settings', Component: SettingsPage },
        { path: 'policies', Component: PoliciesPage },
        { path: 'audit', Component: AuditPage },
        { path: '*', Component: NotFoundPage },
      ],
    },
  ],
  { basename: import.meta.env.BASE_URL },
);
