import type { ReactNode } from 'react';
import type { ViewStyle } from 'react-native';

export interface SheetPanelProps {
  backdrop: ReactNode;
  footer: ReactNode;
  style: ViewStyle;
  onClose: () => void;
}
