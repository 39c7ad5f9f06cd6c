import type { ReactNode } from 'react';
import type { ViewStyle } from 'react-native';

export interface SheetPanelProps {
  backdrop: ReactNode;
  style: ViewStyle;
  onClose: () => void;
}
