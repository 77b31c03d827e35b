import { router } from 'expo-router';

/** Leaves a form for My shop, which replaces the form if it is not already in the stack. */
export function returnToMyShops(): void {
  router.dismissTo('/shops');
}
