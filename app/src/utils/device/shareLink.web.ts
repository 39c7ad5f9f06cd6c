export const SHARING = { label: 'Copy link', done: 'Copied', icon: 'copy' } as const;

export async function shareLink(url: string): Promise<void> {
  if (!isSecureContext)
    throw new Error('A browser copies only over HTTPS. Select the link and copy it yourself.');
  await navigator.clipboard.writeText(url);
}
