import once from 'lodash/once';
import { deviceLocale } from '../device/locale';

export const hasDecimalComma = once((): boolean =>
  new Intl.NumberFormat(deviceLocale.languageTag).format(0.5).includes(','),
);
