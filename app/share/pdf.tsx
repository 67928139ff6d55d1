import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { NotFoundScreen } from '@/components/app/NotFoundScreen';
import { PdfExportScreen } from '@/components/sharing/pdf/PdfExportScreen';
import { usePdfDocument } from '@/components/sharing/pdf/usePdfDocument';

export default function PdfExportRoute(): ReactElement {
  const { tastingId } = useLocalSearchParams<{ tastingId?: string }>();
  const document = usePdfDocument(tastingId);
  return document ? <PdfExportScreen document={document} /> : <NotFoundScreen />;
}
