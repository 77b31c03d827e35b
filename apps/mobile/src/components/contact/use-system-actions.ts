import { showToast } from '@/design-system';
import { useIntegrations } from '@/integrations';

interface SystemActions {
  callPhone(phone: string): Promise<void>;
  /** Copies with a haptic and a toast. */
  copyText(text: string, confirmation?: string): Promise<void>;
  /** Opens an https URL in the system browser and refuses any other. */
  openWebsite(url: string): Promise<void>;
  shareText(text: string): Promise<void>;
}

/** The hand-offs to other apps, each with its feedback. */
export function useSystemActions(): SystemActions {
  const { system } = useIntegrations();
  return {
    callPhone: (phone) =>
      system
        .openUrl(`tel:${phone.replace(/[^\d+]/g, '')}`)
        .catch(() => showToast('没能拨出电话，可以复制号码后再拨打')),
    async copyText(text, confirmation = '已复制') {
      await system.copyText(text);
      system.playHaptic();
      showToast(confirmation);
    },
    async openWebsite(url) {
      if (!/^https:\/\//i.test(url)) return showToast('只能打开以 https 开头的网址');
      await system.openBrowser(url).catch(() => showToast('没能打开浏览器，可以复制网址后再访问'));
    },
    shareText: (text) => system.shareText(text).catch(() => showToast('没能打开分享，请再试一次')),
  };
}
