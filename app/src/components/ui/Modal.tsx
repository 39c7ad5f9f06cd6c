import type { ReactNode } from 'react';
import { Modal as NativeModal, type ModalProps } from 'react-native';

/** Without this, a modal turns an iPhone to portrait. Also for libraries that present their own. */
export const ROTATING = {
  supportedOrientations: ['portrait', 'portrait-upside-down', 'landscape'],
} satisfies ModalProps;

export function Modal(props: ModalProps): ReactNode {
  return <NativeModal statusBarTranslucent {...ROTATING} {...props} />;
}
