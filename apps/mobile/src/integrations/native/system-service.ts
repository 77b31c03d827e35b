import * as Clipboard from 'expo-clipboard';
import { randomUUID } from 'expo-crypto';
import * as Haptics from 'expo-haptics';
import * as Linking from 'expo-linking';
import * as SystemUI from 'expo-system-ui';
import * as WebBrowser from 'expo-web-browser';
import { Appearance, BackHandler, Share } from 'react-native';

import type { SystemService } from '../types';

export const systemService: SystemService = {
  canOpenUrl: Linking.canOpenURL,
  async openUrl(url) {
    await Linking.openURL(url);
  },
  async openBrowser(url) {
    await WebBrowser.openBrowserAsync(url);
  },
  openSettings: Linking.openSettings,
  async copyText(text) {
    await Clipboard.setStringAsync(text);
  },
  readCopiedText: () => Clipboard.getStringAsync(),
  async shareText(text) {
    await Share.share({ message: text });
  },
  playHaptic: () => void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  setAppearance(preference, backgroundColor) {
    Appearance.setColorScheme(preference === 'auto' ? 'unspecified' : preference);
    void SystemUI.setBackgroundColorAsync(backgroundColor);
  },
  interceptBackPress(listener) {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      listener();
      return true;
    });
    return () => subscription.remove();
  },
  generateUuid: randomUUID,
};
