import { useIsFocused } from '@react-navigation/native';
import { type ComponentPropsWithRef, type ReactNode, use, useLayoutEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { createStore } from 'zustand';
import { InViewContext, IsTabContext } from '@/components/layout/inView';
import { useFocusScope } from '@/components/layout/useFocusScope';
import { useLanguage } from '@/i18n/useLanguage';
import { FeaturesContext } from '@/screens/shared/hooks/useApp';
import { OUT_OF_VIEW } from '@/theme';

interface Props {
  route: { name: string };
  children: ReactNode;
}

/** Hides a screen that is covered or behind another tab. */
export function FocusFrame(props: ComponentPropsWithRef<typeof View>) {
  return <View style={[styles.fill, !useIsFocused() && OUT_OF_VIEW]} {...props} />;
}

/** Every screen but Home waits for the features to start. */
export function ScreenLayout({ route, children }: Props) {
  const ready = !!use(FeaturesContext) || route.name === 'Home';
  const scope = useFocusScope();
  const focused = useIsFocused();
  const [inView] = useState(() => createStore(() => focused));
  useLayoutEffect(() => inView.setState(focused, true), [inView, focused]);
  return (
    <FocusFrame ref={use(IsTabContext) ? undefined : scope}>
      <InViewContext key={useLanguage()} value={inView}>
        {ready && children}
      </InViewContext>
    </FocusFrame>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
