import {
  type ComponentProps,
  type ComponentType,
  type ReactNode,
  use,
  useEffect,
  useLayoutEffect,
} from 'react';
import { createPortal } from 'react-dom';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStore, useStore } from 'zustand';
import type { Features } from '@/application/features';
import { InViewContext, useInView } from '@/components/layout/inView';
import { OUT_OF_VIEW, tabsHeight } from '@/theme';
import type { TabName } from '../routes';
import { FeaturesContext } from '../shared/hooks/useApp';
import { HomeFrame } from './HomeFrame';

// A browser paints Home's frame before it has the navigator. Building the frame again inside the
// navigator would drop a tap that is under way, so it stays where it began, over the Home tab. The
// tab hands it its callbacks, and fills its slots through portals.

type Props = ComponentProps<typeof HomeFrame>;
type Controls = Pick<Props, 'onOpen' | 'onChooseDetails' | 'covered'>;
type Request = (controls: Controls) => void;

/** What the Home tab has handed over, and what the user asked for before it had. */
const tab = createStore<{ controls?: Controls; features: Features | null; request?: Request }>(
  () => ({ features: null }),
);
const inView = createStore(() => true);

function ask(request: Request) {
  const { controls } = tab.getState();
  if (controls) request(controls);
  else tab.setState({ request });
}
const open: Props['onOpen'] = (...to) => ask(({ onOpen }) => onOpen(...to));
const chooseDetails = () => ask(({ onChooseDetails }) => onChooseDetails());
const pressTab = (name: TabName) =>
  name === 'Home' ? tab.setState({ request: undefined }) : open(name);

function createSlot() {
  const content = document.createElement('div');
  content.style.display = 'contents';
  return {
    place: <div style={{ display: 'contents' }} ref={(place) => place?.append(content)} />,
    fill: (children: ReactNode) => createPortal(children, content),
  };
}
const slots = {
  toasts: createSlot(),
  cheer: createSlot(),
  shelf: createSlot(),
  children: createSlot(),
};

export function PlacedFrame(props: Props) {
  const { toasts, cheer, shelf, children, onOpen, onChooseDetails, covered } = props;
  const features = use(FeaturesContext);
  const shown = useInView();
  useLayoutEffect(() => inView.setState(shown, true), [shown]);
  useLayoutEffect(() => {
    tab.setState({ features, controls: { onOpen, onChooseDetails, covered } });
    return () => tab.setState({ controls: undefined });
  }, [features, onOpen, onChooseDetails, covered]);
  useEffect(() => {
    const { request } = tab.getState();
    if (!features || !request) return;
    tab.setState({ request: undefined });
    ask(request);
  }, [features]);
  return (
    <>
      {slots.children.fill(children)}
      {slots.toasts.fill(toasts)}
      {slots.cheer.fill(cheer)}
      {slots.shelf.fill(shelf)}
    </>
  );
}

interface EarlyProps {
  opensOnHome: boolean;
  /** Stands for any other screen. Null once the navigator is there. */
  waiting: ReactNode;
  /** The tab bar until then. */
  Tabs: ComponentType<{ selected?: TabName; onPress(name: TabName): void }>;
}

export function EarlyHome({ opensOnHome, waiting, Tabs }: EarlyProps) {
  const { controls, features, request } = useStore(tab);
  const { bottom } = useSafeAreaInsets();
  const isBuilt = !!controls || opensOnHome;
  const shown = useStore(inView) && isBuilt && !(waiting && request);
  const hasNavigator = !waiting;
  // After Back or a crash, the navigator can start on another tab, with no Home to hide the frame.
  useEffect(() => {
    if (hasNavigator && !tab.getState().controls) inView.setState(false, true);
  }, [hasNavigator]);
  return (
    <>
      <View
        aria-hidden={!shown}
        style={[styles.frame, { bottom: tabsHeight(bottom) }, !shown && styles.hidden]}
      >
        <InViewContext value={inView}>
          <FeaturesContext value={features}>
            {isBuilt && (
              <HomeFrame
                onOpen={open}
                onChooseDetails={chooseDetails}
                covered={!!controls?.covered}
                toasts={slots.toasts.place}
                cheer={slots.cheer.place}
                shelf={slots.shelf.place}
              >
                {slots.children.place}
              </HomeFrame>
            )}
          </FeaturesContext>
        </InViewContext>
      </View>
      {waiting && <View style={styles.fill}>{!shown && waiting}</View>}
      {waiting && opensOnHome && <Tabs selected={shown ? 'Home' : undefined} onPress={pressTab} />}
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  frame: { ...StyleSheet.absoluteFill, zIndex: 1 },
  hidden: { ...OUT_OF_VIEW, zIndex: -1 },
});
