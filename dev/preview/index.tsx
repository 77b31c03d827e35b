import '@expo/metro-runtime';
import './src/preview.css';

import { registerRootComponent } from 'expo';

import { App } from '@/App';

import { loadFonts } from './src/fonts';
import { HandOffBanner } from './src/HandOffBanner';
import { previewIntegrations } from './src/integrations';

void loadFonts().then(() =>
  registerRootComponent(() => (
    <>
      <App integrations={previewIntegrations} />
      <HandOffBanner />
    </>
  )),
);
