import { useIsFocused } from "@react-navigation/native";
import { centreOf, widthDegrees, type Bounds, type Position } from "@stomp/rules/geo";
import { memo, useEffect, useRef, useState } from "react";
import { PixelRatio, Platform, StyleSheet, View } from "react-native";
import MapView, {
  Marker,
  Polygon,
  Polyline,
  type BoundingBox,
  type LatLng,
  type Region,
} from "react-native-maps";
import { useIsInForeground } from "../../data/hooks";
import type { MapContent, MapLine, MapShape, StreetMapProps } from "../../device/streetMap";
import { boundsSpanning } from "../../ui/map/camera";

const TILES_TIMEOUT_MS = 15_000;
const MOVE_DURATION_MS = 300;
const LAST_LONGITUDE = 179.999_999;
// Android measures dashes in the screen's own pixels.
const DASH_LENGTH = Platform.OS === "android" ? PixelRatio.getPixelSizeForLayoutSize(4) : 4;
const DASH_PATTERN = [DASH_LENGTH, DASH_LENGTH];

export function StreetMap(props: StreetMapProps) {
  // Google Maps takes its colour scheme only when it is made.
  return <SystemMap key={String(props.isDark)} {...props} />;
}

function SystemMap(props: StreetMapProps) {
  const {
    focus,
    shapes,
    lines,
    pins,
    isInteractive = false,
    isDark,
    onBoundsChange,
    onPress,
    onTilesFailed,
  } = props;
  const map = useRef<MapView>(null);
  // Android gets ready again on each return to the screen, and redraws every shape as it first was.
  const [readyCount, setReadyCount] = useState(0);
  const isReady = readyCount > 0;
  const onTilesLoaded = useTilesDeadline(onTilesFailed);

  // Google Maps throws when it is moved before it has a size.
  const [hasSize, setHasSize] = useState(false);

  useEffect(() => {
    if (isReady && hasSize) map.current?.animateToRegion(regionOf(focus), MOVE_DURATION_MS);
  }, [focus, isReady, hasSize]);

  async function begin(): Promise<void> {
    setReadyCount((count) => count + 1);
    // Apple Maps reports only changes, and never the first view.
    if (Platform.OS !== "ios" || !onBoundsChange || !map.current) return;
    onBoundsChange(boundsOfBox(await map.current.getMapBoundaries()));
  }

  return (
    <MapView
      ref={map}
      style={StyleSheet.absoluteFill}
      initialRegion={regionOf(focus)}
      userInterfaceStyle={isDark ? "dark" : "light"}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onLayout={({ nativeEvent: { layout } }) => setHasSize(layout.width > 0 && layout.height > 0)}
      onMapReady={() => void begin()}
      onMapLoaded={onTilesLoaded}
      onRegionChangeComplete={(region) => onBoundsChange?.(boundsOfRegion(region))}
      onPress={({ nativeEvent: { coordinate } }) =>
        onPress?.({ lat: coordinate.latitude, lon: coordinate.longitude })
      }
    >
      <Content key={readyCount} shapes={shapes} lines={lines} pins={pins} />
    </MapView>
  );
}

/** Neither system reports a failed tile. Google Maps at least says when all have been drawn. */
function useTilesDeadline(onMissed: () => void): () => void {
  const [isAwaitingTiles, setIsAwaitingTiles] = useState(Platform.OS === "android");
  const isInForeground = useIsInForeground();
  // A map that nobody sees draws no tiles.
  const isSeen = useIsFocused() && isInForeground;
  useEffect(() => {
    if (!isAwaitingTiles || !isSeen) return;
    const timer = setTimeout(onMissed, TILES_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isAwaitingTiles, isSeen, onMissed]);
  return () => setIsAwaitingTiles(false);
}

function Content({ shapes, lines, pins }: MapContent) {
  return (
    <>
      {shapes?.map((shape) => (
        <Shape key={shape.key} shape={shape} />
      ))}
      {lines?.map((line) => (
        <Line key={line.key} line={line} />
      ))}
      {pins?.map(({ key, position, colour, label }) => (
        <Marker key={key} coordinate={latLngOf(position)} title={label} anchor={{ x: 0.5, y: 0.5 }}>
          <View style={[styles.pin, { backgroundColor: colour }]} />
        </Marker>
      ))}
    </>
  );
}

const Shape = memo(function Shape({ shape }: { shape: MapShape }) {
  const { ring, holes, fill, stroke, strokeWidth = 1.5, isDashed } = shape;
  // Android dashes lines, but not a polygon's outline.
  const dashedRings = isDashed ? [ring, ...holes] : [];
  return (
    <>
      <Polygon
        coordinates={ring.map(latLngOf)}
        holes={holes.map((hole) => hole.map(latLngOf))}
        fillColor={fill}
        strokeColor={isDashed ? fill : stroke}
        strokeWidth={strokeWidth}
      />
      {dashedRings.map((corners, index) => (
        <Polyline
          key={index}
          coordinates={[...corners, ...corners.slice(0, 1)].map(latLngOf)}
          strokeColor={stroke}
          strokeWidth={strokeWidth}
          // With round ends, the default, Android draws dots.
          lineCap="butt"
          lineDashPattern={DASH_PATTERN}
          zIndex={1}
        />
      ))}
    </>
  );
});

const Line = memo(function Line({ line }: { line: MapLine }) {
  return (
    <Polyline
      coordinates={line.points.map(latLngOf)}
      strokeColor={line.colour}
      strokeWidth={line.width}
      zIndex={2}
    />
  );
});

function latLngOf({ lat, lon }: Position): LatLng {
  // 180 is also -180, so a shape that ends at the antimeridian stops just short of it.
  return { latitude: lat, longitude: Math.min(lon, LAST_LONGITUDE) };
}

function regionOf(bounds: Bounds): Region {
  return {
    ...latLngOf(centreOf(bounds)),
    latitudeDelta: bounds.north - bounds.south,
    longitudeDelta: widthDegrees(bounds),
  };
}

function boundsOfRegion({ latitude, longitude, latitudeDelta, longitudeDelta }: Region): Bounds {
  // Android reports a negative width across the antimeridian.
  const eastDegrees = longitudeDelta < 0 ? longitudeDelta + 360 : longitudeDelta;
  return boundsSpanning({ lat: latitude, lon: longitude }, eastDegrees, latitudeDelta);
}

function boundsOfBox({ northEast, southWest }: BoundingBox): Bounds {
  return {
    south: southWest.latitude,
    west: southWest.longitude,
    north: northEast.latitude,
    east: northEast.longitude,
  };
}

const styles = StyleSheet.create({
  pin: { width: 20, height: 20, borderRadius: 10, borderWidth: 3, borderColor: "white" },
});
