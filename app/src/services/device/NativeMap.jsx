import Constants from 'expo-constants';
import { useEffect, useRef, useState } from 'react';
import { Platform } from 'react-native';
import MapView, { Marker, PROVIDER_GOOGLE } from 'react-native-maps';

const EDGE = { top: 48, right: 48, bottom: 48, left: 48 };

/** Why this build has no map, or null if it has. Without a key, mounting the map would crash Android. */
export const mapObstacle = () => (Constants.expoConfig?.extra?.maps?.[Platform.OS] ? null : 'noKey');

const coordinateOf = ({ lat, lng }) => ({ latitude: lat, longitude: lng });

/** A Google map of `points`, each `{id, lat, lng, title}`. `onLoaded` is called when its tiles have come. */
export function NativeMap({ points, style, onLoaded }) {
  const map = useRef(null);
  const [ready, setReady] = useState(false);
  // Fitted once: after that the user moves the map, not each new position.
  const [first] = useState(() => points.map(coordinateOf));
  useEffect(() => {
    if (ready && first.length > 1)
      map.current.fitToCoordinates(first, { edgePadding: EDGE, animated: false });
  }, [ready, first]);

  return (
    <MapView
      ref={map}
      provider={PROVIDER_GOOGLE}
      style={style}
      initialRegion={{ ...first[0], latitudeDelta: 0.05, longitudeDelta: 0.05 }}
      onMapReady={() => setReady(true)}
      onMapLoaded={onLoaded}
    >
      {points.map((point) => (
        <Marker key={point.id} coordinate={coordinateOf(point)} title={point.title} />
      ))}
    </MapView>
  );
}
