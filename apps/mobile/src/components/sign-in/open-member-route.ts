import { type Href, router } from 'expo-router';

import { requireSignIn } from './require-sign-in';

/** Opens a screen that needs an account, after a sign-in if necessary. */
export function openMemberRoute(href: Href): void {
  requireSignIn(() => router.navigate(href));
}
