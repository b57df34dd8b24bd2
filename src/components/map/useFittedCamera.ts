import {useMemo, useState} from 'react';
import type {LayoutChangeEvent} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {radii, spacing} from '../../constants/theme';
import {
  fitCamera,
  UK_CAMERA,
  type Coordinates,
  type MapViewport,
  type Size,
} from '../../domain/mapCamera';
import {MARKER_SIZE} from '../../domain/mapClusters';

/** The height of the map's lower edge that the list's rounded corners cover. */
export const SHEET_OVERLAP = radii.sheet;

interface FittedCamera {
  /** `null` until the first layout. */
  viewport: MapViewport | null;
  onLayout(event: LayoutChangeEvent): void;
}

/**
 * Fits the camera so that every marker clears the status bar and the list. `viewport` keeps its
 * identity until the fit changes, so an unrelated edit does not undo the user's pan or zoom.
 */
export function useFittedCamera(locations: Coordinates[], maxZoom: number): FittedCamera {
  const [size, setSize] = useState<Size | null>(null);
  const topInset = useSafeAreaInsets().top;
  const padding = {
    top: topInset + MARKER_SIZE.height,
    bottom: SHEET_OVERLAP + MARKER_SIZE.height + spacing.md,
    horizontal: MARKER_SIZE.width / 2 + spacing.xl,
  };
  const {lat, lng, zoom} = size ? fitCamera(locations, {size, padding, maxZoom}) : UK_CAMERA;
  const viewport = useMemo(() => size && {size, camera: {lat, lng, zoom}}, [size, lat, lng, zoom]);

  return {
    viewport,
    onLayout({nativeEvent: {layout}}) {
      // A hidden tab can report an empty layout.
      if (layout.width > 0 && (layout.width !== size?.width || layout.height !== size.height)) {
        setSize({width: layout.width, height: layout.height});
      }
    },
  };
}
