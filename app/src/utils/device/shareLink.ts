import { Share } from 'react-native';

export const SHARING = { label: 'Share link', done: 'Share link', icon: 'share' } as const;

export async function shareLink(url: string): Promise<void> {
  await Share.share({ message: url });
}
