import { frameOf, offsetOf } from '@meal-decider/core/places/geometry';
import {
  panned,
  spacedOut,
  spotOf,
  viewOfAll,
  zoomed,
  type MapView,
  type Size,
  type Spot,
} from '@meal-decider/core/places/map-view';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import Scan from 'lucide-react-native/icons/scan';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { Badge } from '~/components/kit/Badge';
import { IconButton } from '~/components/kit/IconButton';
import { cardShadow, MIN_TARGET } from '~/theme/tokens';

import { MapGround } from './MapGround';
import { MapPin, NAME_WIDTH } from './MapPin';
import type { PlaceMapProps } from './mapProps';

const PIN_ROOM = { width: MIN_TARGET, height: MIN_TARGET };
const NAME_HEIGHT = 16;
// A browser sends a click to the pin that a drag started on, just after the drag ends.
const AFTER_DRAG_MS = 100;

function hasRoomForName(pin: Spot, pins: readonly Spot[]): boolean {
  return pins.every(
    (other) =>
      other === pin ||
      Math.abs(other.x - pin.x) >= NAME_WIDTH ||
      other.y < pin.y - NAME_HEIGHT ||
      other.y > pin.y + MIN_TARGET + NAME_HEIGHT
  );
}

function Canvas({
  places,
  onPressPlace,
  origin,
  selectedIds,
  size,
}: PlaceMapProps & { size: Size }): ReactElement {
  const { t } = useTranslation('places');
  const anchor = origin ?? frameOf(places) ?? { lat: 0, lng: 0 };
  const offsets = places.map((place) => ({ ...offsetOf(place, anchor), place }));
  const centre = origin && offsetOf(origin, anchor);
  const whole = viewOfAll(centre ? [centre, ...offsets] : offsets, size);

  // A view that was moved by hand lasts until the places are others, which lie elsewhere.
  const subject = `${anchor.lat} ${anchor.lng} ${places.length}`;
  const [moved, setMoved] = useState<{ subject: string; view: MapView } | null>(null);
  const [isDragging, setDragging] = useState(false);
  const view = moved?.subject === subject ? moved.view : whole;
  const move = (change: (view: MapView) => MapView): void =>
    setMoved((last) => ({ subject, view: change(last?.subject === subject ? last.view : whole) }));
  const zoom = (factor: number, focus?: Spot): void =>
    move((last) => zoomed(last, factor, size, focus));

  const gesture = Gesture.Simultaneous(
    Gesture.Pan()
      .runOnJS(true)
      .averageTouches(true)
      .onStart(() => setDragging(true))
      .onChange(({ changeX, changeY }) => move((last) => panned(last, { x: changeX, y: changeY })))
      .onEnd(() => void setTimeout(() => setDragging(false), AFTER_DRAG_MS)),
    Gesture.Pinch()
      .runOnJS(true)
      .onChange(({ scaleChange, focalX, focalY }) => zoom(scaleChange, { x: focalX, y: focalY }))
  );

  const inView = offsets
    .map(({ place, ...offset }) => ({
      ...spotOf(offset, view, size),
      place,
      id: place.id,
      isSelected: selectedIds?.has(place.id) ?? false,
    }))
    .filter(({ x, y }) => x >= 0 && x <= size.width && y >= 0 && y <= size.height);
  const pins = spacedOut(inView, PIN_ROOM);

  return (
    <>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} className="flex-1">
          <MapGround
            size={size}
            scale={view.scale}
            centre={centre ? spotOf(centre, view, size) : null}
            dots={inView.filter((spot) => !pins.includes(spot))}
          />
          {pins.map((pin) => (
            <MapPin
              key={pin.id}
              {...pin}
              isSelected={selectedIds && pin.isSelected}
              showsName={hasRoomForName(pin, pins)}
              onPress={() => isDragging || onPressPlace(pin.place)}
            />
          ))}
        </View>
      </GestureDetector>
      <View
        className="absolute bottom-2 end-2 flex-row rounded-full bg-surface"
        style={{ boxShadow: cardShadow }}>
        <IconButton icon={Minus} tone="ink" label={t('map.zoomOut')} onPress={() => zoom(0.5)} />
        <IconButton
          icon={Scan}
          tone="ink"
          label={t('map.recentre')}
          onPress={() => setMoved(null)}
        />
        <IconButton icon={Plus} tone="ink" label={t('map.zoomIn')} onPress={() => zoom(2)} />
      </View>
    </>
  );
}

/** A map with no streets, for where there is no map service: pins, distance rings, pan and zoom. */
export function DrawnMap(props: PlaceMapProps): ReactElement {
  const { t } = useTranslation('places');
  const [size, setSize] = useState<Size | null>(null);
  return (
    <View
      role="group"
      aria-label={t('map.label')}
      className="flex-1 overflow-hidden bg-surfaceDim"
      // A screen behind another is measured as empty in a browser, and should keep its view.
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setSize(layout)}>
      {size && <Canvas {...props} size={size} />}
      {props.places.some(({ sample }) => sample) && (
        <View className="absolute start-2 top-2">
          <Badge label={t('sample')} />
        </View>
      )}
    </View>
  );
}
