import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import NativeMapView, { Marker } from 'react-native-maps';
import type { MapViewProps } from '@/common/services/deviceServices';

const VISIBLE_DEGREES = 0.01;

export function MapView({ coordinates, label, style }: MapViewProps): ReactNode {
  // Mounting the native view on Android without a key crashes the app.
  if (Platform.OS === 'android' && Constants.expoConfig?.extra?.hasAndroidMapsKey !== true) {
    return null;
  }

  const center = { latitude: coordinates.lat, longitude: coordinates.lon };
  return (
    <View accessible role="img" aria-label={label} style={[styles.frame, style]}>
      <NativeMapView
        liteMode
        toolbarEnabled={false}
        region={{ ...center, latitudeDelta: VISIBLE_DEGREES, longitudeDelta: VISIBLE_DEGREES }}
        style={StyleSheet.absoluteFill}
      >
        <Marker coordinate={center} />
      </NativeMapView>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', pointerEvents: 'none' },
});
