import type { ReactElement } from 'react';
import { Page } from '../components/Page';
import { QueryView } from '../components/QueryView';
import { GarmentEditor } from '../components/wardrobe/GarmentEditor';
import { useGarment } from '../hooks/queries/garments';
import type { ScreenProps } from '../types/navigation';

export function GarmentScreen({ route }: ScreenProps<'Garment'>): ReactElement {
  const query = useGarment(route.params.garmentId);
  if (query.data) return <GarmentEditor key={query.data.id} garment={query.data} />;
  return (
    <Page>
      <QueryView query={query}>{() => null}</QueryView>
    </Page>
  );
}
