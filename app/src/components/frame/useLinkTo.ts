import { CommonActions, getPathFromState, LinkingContext, useNavigation } from '@react-navigation/native';
import { use } from 'react';
import { Platform } from 'react-native';
import type { ScreenTable, StackParams } from '../../types/navigation';

export interface Link {
  /** Absent on a phone. */
  href?: string;
  onPress: () => void;
}

type Target<Name extends keyof ScreenTable> = undefined extends StackParams[Name]
  ? [name: Name, params?: StackParams[Name]]
  : [name: Name, params: StackParams[Name]];

type LinkTo = <Name extends keyof ScreenTable>(...target: Target<Name>) => Link;

/** Gives the props that make a row open a screen, and in a browser also a link that can open in a new tab. */
export function useLinkTo(): LinkTo {
  const navigation = useNavigation();
  const config = use(LinkingContext).options?.config;
  return (...[name, params]) => ({
    href: Platform.OS === 'web' ? getPathFromState({ routes: [{ name, params }] }, config) : undefined,
    onPress: () => navigation.dispatch(CommonActions.navigate(name, params)),
  });
}
