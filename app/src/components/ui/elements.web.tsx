import { createContext, use, type ReactNode, type Ref } from 'react';
import {
  Text as FullText,
  View as FullView,
  type KeyboardAvoidingViewProps,
  type TextProps,
  type ViewProps,
} from 'react-native';
import { StyleSheet, unstable_createElement } from 'react-native-web';

/*
 * react-native-web's View and Text each run a dozen hooks for layout events, gestures and refs. These twins use the
 * library's styles and attributes without the hooks, and fall back on its components where a prop needs them. Their
 * base styles are in public/index.html.
 */

// The library's form for a style that is a CSS class already.
const [BOX, WORDS, INNER_WORDS, ONE_LINE, SOME_LINES] = [
  'box',
  'words',
  'words inner',
  'one-line',
  'some-lines',
].map((name) => ({ $$css: true, [name]: name }));

const isPlain = (props: object): boolean => Object.keys(props).every((name) => /^(role$|aria-)/.test(name));

function draw(
  Tag: 'div' | 'span',
  style: unknown,
  children: ReactNode,
  access: object,
  dir?: 'auto',
): ReactNode {
  // The library knows which tag and attributes each role and state needs.
  if (Object.keys(access).some((name) => name !== 'aria-hidden'))
    return unstable_createElement(Tag, { ...access, dir, style, children });
  const [className, inline] = StyleSheet(style);
  return (
    <Tag {...access} dir={dir} className={className} style={inline}>
      {children}
    </Tag>
  );
}

export function View(props: ViewProps & { ref?: Ref<FullView> }): ReactNode {
  'use no memo';
  const { style, children, ...rest } = props;
  return isPlain(rest) ? draw('div', [BOX, style], children, rest) : <FullView {...props} />;
}

/** A browser makes room for the keyboard by itself. */
export function KeyboardAvoidingView({ style, children }: KeyboardAvoidingViewProps): ReactNode {
  return <View style={style}>{children}</View>;
}

const InText = createContext(false);

export function Text(props: TextProps): ReactNode {
  'use no memo';
  // The last four have no effect in a browser, whose text can always be selected and grows with the zoom.
  const {
    style,
    children,
    numberOfLines,
    ellipsizeMode,
    selectable,
    allowFontScaling,
    maxFontSizeMultiplier,
    ...rest
  } = props;
  const isInner = use(InText);
  if (!isPlain(rest)) return <FullText {...props} />;
  const content = typeof children === 'object' ? <InText value>{children}</InText> : children;
  const lines =
    numberOfLines === 1 ? ONE_LINE : !!numberOfLines && [SOME_LINES, { WebkitLineClamp: numberOfLines }];
  return isInner
    ? draw('span', [INNER_WORDS, lines, style], content, rest)
    : draw('div', [WORDS, lines, style], content, rest, 'auto');
}
