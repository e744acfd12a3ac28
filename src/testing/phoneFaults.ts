import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import type { loadPhoneStyles } from './phoneStyles';

type Element = typeof screen.UNSAFE_root;
type Rules = ReturnType<typeof loadPhoneStyles>;

/** About what fits beside an icon on a small phone with large text. */
const SHORT_TEXT = 20;

const isNative = ({ type }: Element) => typeof type === 'string';
const isText = ({ type }: Element) => String(type) === 'Text';
const styleOf = ({ props }: Element) => StyleSheet.flatten(props.style) ?? {};

const textOf = ({ children }: Element): string =>
  children.map((child) => (typeof child === 'string' ? child : textOf(child))).join('');

const nativeAncestors = ({ parent }: Element): Element[] =>
  parent ? [...(isNative(parent) ? [parent] : []), ...nativeAncestors(parent)] : [];

function classFaults({ props }: Element, rules: Rules) {
  const names: string[] = `${props.className ?? ''} ${props.contentContainerClassName ?? ''}`.split(/\s+/);
  const hasStyle = (name: string) => rules[name]?.n?.some(({ d }) => d?.length);
  return names.filter((name) => name && !hasStyle(name)).map((name) => `"${name}" does nothing on a phone`);
}

function nativeFaults(element: Element) {
  const ancestors = nativeAncestors(element);
  const [style, around] = [styleOf(element), ancestors[0] ? styleOf(ancestors[0]) : {}];
  const checks = {
    'class names that no one turned into styles': element.props.className,
    // In a browser, text in a row shrinks by itself.
    'text that runs off its row':
      isText(element) &&
      textOf(element).length > SHORT_TEXT &&
      around.flexDirection === 'row' &&
      around.flexWrap !== 'wrap' &&
      !(style.flexShrink || style.flex || style.width),
    'a control that VoiceOver cannot reach':
      element.props.onClick && element.props.accessible && ancestors.some(({ props }) => props.accessible),
  };
  return Object.entries(checks).flatMap(([fault, found]) => (found ? [`${fault}: ${textOf(element)}`] : []));
}

/** What is rendered now that a browser forgives and a phone does not. */
export function phoneFaults(rules: Rules): string[] {
  const faults = screen.UNSAFE_root.findAll(() => true).flatMap((element: Element) => [
    ...classFaults(element, rules),
    ...(isNative(element) ? nativeFaults(element) : []),
    ...(element.children.some((child: Element | string) => typeof child === 'string') &&
    ![element, ...nativeAncestors(element)].some(isText)
      ? [`words outside a Text: ${textOf(element)}`]
      : []),
  ]);
  return [...new Set<string>(faults)];
}
