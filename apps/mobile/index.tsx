import { registerRootComponent } from 'expo';

import { App } from '@/App';
import { createNativeIntegrations } from '@/integrations/native';

const integrations = createNativeIntegrations();

registerRootComponent(() => <App integrations={integrations} />);
