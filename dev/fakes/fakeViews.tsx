import type { ReactNode } from 'react';
import { Banner } from '@/common/components/Banner';
import { StateMessage } from '@/common/components/StateMessage';
import type { MapViewProps, PaymentViewProps } from '@/common/services/deviceServices';

export function FakePaymentView({ paymentUrl }: PaymentViewProps): ReactNode {
  return <StateMessage icon="card-outline" title={paymentUrl} />;
}

export function FakeMapView({ coordinates }: MapViewProps): ReactNode {
  return <Banner icon="map-outline" text={`${coordinates.lat}, ${coordinates.lon}`} />;
}
