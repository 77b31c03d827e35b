import { QueryClientProvider } from '@tanstack/react-query';
import { App as FeedbackProvider, ConfigProvider } from 'antd';
import zhCN from 'antd/es/locale/zh_CN';
import type { ReactElement } from 'react';
import { RouterProvider } from 'react-router';

import { queryClient } from '@/services/query-client';

import { router } from './router';
import { useSystemTheme } from './theme';

const VALIDATION_MESSAGES = { required: '请填写${label}', whitespace: '请填写${label}' };

export function App(): ReactElement {
  return (
    <ConfigProvider
      locale={zhCN}
      theme={useSystemTheme()}
      button={{ autoInsertSpace: false, shape: 'round' }}
      card={{ variant: 'borderless' }}
      form={{ validateMessages: VALIDATION_MESSAGES }}
    >
      <FeedbackProvider className="app">
        <QueryClientProvider client={queryClient}>
          <RouterProvider router={router} />
        </QueryClientProvider>
      </FeedbackProvider>
    </ConfigProvider>
  );
}
