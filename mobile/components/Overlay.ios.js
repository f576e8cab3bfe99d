/**
 * On iOS a layer is a plain view that OverlayHost draws over the navigator. React Native's Modal leaves the app
 * frozen there when two close at once, or when one opens beside another.
 */
import { NavigationContext, NavigationRouteContext } from '@react-navigation/native';
import { createContext, use, useId, useLayoutEffect, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

const SetLayers = createContext(null);

export function OverlayHost({ children }) {
  const [layers, setLayers] = useState(new Map());
  return (
    <SetLayers value={setLayers}>
      {children}
      {[...layers].map(([id, { content, onClose }], index) => (
        <View
          key={id}
          collapsable={false}
          accessibilityViewIsModal={index === layers.size - 1}
          onAccessibilityEscape={onClose}
          style={StyleSheet.absoluteFill}
        >
          {content}
        </View>
      ))}
    </SetLayers>
  );
}

export function Overlay({ onClose, children }) {
  const id = useId();
  const setLayers = use(SetLayers);
  const navigation = use(NavigationContext);
  const route = use(NavigationRouteContext);

  useLayoutEffect(() => {
    Keyboard.dismiss();
    return () => setLayers((layers) => new Map([...layers].filter(([other]) => other !== id)));
  }, [id, setLayers]);

  useLayoutEffect(() => {
    const content = (
      <NavigationContext value={navigation}>
        <NavigationRouteContext value={route}>{children}</NavigationRouteContext>
      </NavigationContext>
    );
    setLayers((layers) => new Map(layers).set(id, { content, onClose }));
  }, [id, setLayers, navigation, route, children, onClose]);

  return null;
}
