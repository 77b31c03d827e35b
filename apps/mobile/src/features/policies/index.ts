export { MinorSafetyRow } from './MinorSafetyRow';
export { PoliciesScreen } from './PoliciesScreen';
export { AgreementScreen, PrivacyPolicyScreen } from './PolicyDocumentScreens';
export { PolicyUpdateScreen } from './PolicyUpdateScreen';
export { usePolicyPrompt } from './use-policy-prompt';
