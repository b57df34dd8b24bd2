import {useEffect, type ComponentType, type ReactElement} from 'react';
import type {PropertyMapViewProps} from '../../src/services/interfaces';
import {FakePropertyMapView} from './PropertyMapView';

export type MapFault = 'loadError' | 'renderError' | null;

interface FakeMap {
  /** Applies from the map's next render. */
  fault: MapFault;
  PropertyMapView: ComponentType<PropertyMapViewProps>;
}

/** Returns the fake map view, with fault injection. */
export function createFakeMap(): FakeMap {
  const map: FakeMap = {fault: null, PropertyMapView};

  function PropertyMapView(props: PropertyMapViewProps): ReactElement {
    const {onLoadError} = props;
    useEffect(() => {
      if (map.fault === 'loadError') {
        onLoadError();
      }
    }, [onLoadError]);

    if (map.fault === 'renderError') {
      throw new Error('Fake map failed to render: fault=renderError');
    }
    return <FakePropertyMapView {...props} />;
  }

  return map;
}
