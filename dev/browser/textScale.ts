import { Dimensions, Text, TextInput } from 'react-native';

type ScalableProps = { maxFontSizeMultiplier?: number; dataSet?: object };
type ForwardRefComponent = { render(props: ScalableProps, ref: unknown): unknown };

/** Enlarges text as a phone's text size setting would, which react-native-web cannot do. */
export const applyTextScale = (scale: number): void => {
  const rules = new Map<number, string>();
  const styleElement = document.head.appendChild(document.createElement('style'));

  const { get: getDimensions, addEventListener } = Dimensions;
  Dimensions.get = name => ({ ...getDimensions(name), fontScale: scale });
  Dimensions.addEventListener = (type, listener) =>
    addEventListener(type, () =>
      listener({ window: Dimensions.get('window'), screen: Dimensions.get('screen') }),
    );

  for (const component of [Text, TextInput] as unknown as ForwardRefComponent[]) {
    const { render } = component;
    component.render = (props, ref) => {
      const zoom = Math.min(scale, props.maxFontSizeMultiplier || scale);
      if (!rules.has(zoom)) {
        rules.set(zoom, `[data-zoom="${zoom}"]:not(span) { zoom: ${zoom}; }`);
        styleElement.textContent = [...rules.values()].join('\n');
      }
      return render({ ...props, dataSet: { zoom } }, ref);
    };
  }
};
