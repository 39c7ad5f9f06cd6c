// What the library offers beyond React Native's own API. It has no types.
declare module 'react-native-web' {
  export function StyleSheet(styles: unknown): [className: string, inline?: object];
  export function unstable_createElement(tag: string, props: object): import('react').ReactNode;
}
