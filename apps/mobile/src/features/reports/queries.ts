import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import type { ReportTarget } from '@/components';
import { hasErrorCode } from '@/services/api-error';
import { useApiClient, useSession } from '@/services/services-context';

import type { ReportDetails } from './report-form';

export function useReportMutation({
  targetType,
  targetId,
}: ReportTarget): UseMutationResult<{ isDuplicate: boolean }, Error, ReportDetails> {
  const api = useApiClient();
  const { installationId } = useSession();
  return useMutation({
    async mutationFn(values) {
      try {
        await api.POST('/reports', { body: { installationId, targetType, targetId, ...values } });
        return { isDuplicate: false };
      } catch (error) {
        if (hasErrorCode(error, 'already_reported')) return { isDuplicate: true };
        throw error;
      }
    },
  });
}
