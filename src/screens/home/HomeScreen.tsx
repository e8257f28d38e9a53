import { CommonActions, useNavigation } from '@react-navigation/native';
import { use, useEffect, useState } from 'react';
import { useInView } from '@/components/layout/inView';
import { FeaturesContext, useApp } from '../shared/hooks/useApp';
import { PresetsSheet } from '../shared/logging/PresetsSheet';
import { CheerBanner } from '../shared/notices/CheerBanner';
import { NoticeArea } from '../shared/notices/NoticeArea';
import { TopCard } from './cards/TopCard';
import { LatestItems } from './components/LatestItems';
import { SheetShelf } from './components/SheetShelf';
import { useHomeLayout } from './hooks/useHomeLayout';
import { PlacedFrame } from './PlacedFrame';

/** It alone follows whether Home is in view, so that leaving Home does not render the frame. */
function Toasts() {
  const { idle } = useApp();
  const inView = useInView();
  // Elsewhere the user may be typing or scrolling, which the queue would not hear of.
  useEffect(() => (inView ? idle.allow() : undefined), [inView, idle]);
  return inView && <NoticeArea />;
}

/** Gives `HomeFrame` its navigation, and the parts that its first frame can do without. */
export function HomeScreen() {
  const navigation = useNavigation();
  const { hasShelf } = useHomeLayout();
  const hasFeatures = !!use(FeaturesContext);
  const [choosing, setChoosing] = useState(false);
  return (
    <>
      <PlacedFrame
        onOpen={(screen, params) => navigation.dispatch(CommonActions.navigate(screen, params))}
        onChooseDetails={() => setChoosing(true)}
        covered={choosing}
        toasts={<Toasts />}
        shelf={hasFeatures && hasShelf && <SheetShelf />}
        cheer={<CheerBanner top={0} />}
      >
        {hasFeatures && <TopCard />}
        {hasFeatures && <LatestItems />}
      </PlacedFrame>
      {choosing && <PresetsSheet logTestID="log-one" onClose={() => setChoosing(false)} />}
    </>
  );
}
