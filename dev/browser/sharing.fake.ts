import type { SharingAdapter } from '@/adapters/sharing';

/** Shows what the phone's share sheet would receive. A click closes it. */
function showShareDialog(content: Node | string): void {
  const dialog = document.createElement('dialog');
  dialog.ariaLabel = 'Share sheet';
  dialog.style.cssText = 'margin: auto; padding: 8px; border-radius: 16px; width: 90vw; max-width: 400px';
  dialog.append(content);
  dialog.addEventListener('click', () => dialog.remove());
  document.body.append(dialog);
  dialog.showModal();
}

export const browserSharing: SharingAdapter = {
  async shareImage(uri, title) {
    showShareDialog(Object.assign(new Image(), { src: uri, alt: title }));
  },
  async shareCsvFile(uri, title) {
    Object.assign(document.createElement('a'), { href: uri, download: `${title}.csv` }).click();
  },
  shareLink: async (url, text) => showShareDialog(`${text}\n${url}`),
};
