import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ReportCigarScreen } from '@/components/catalogue/picker/ReportCigarScreen';
import type { ReportedCigar } from '@/services/catalogue/cigarReport';

export default function ReportCigarRoute(): ReactElement {
  const { name = '', brand = '', country = '' } = useLocalSearchParams<Partial<ReportedCigar>>();
  return <ReportCigarScreen initialValues={{ name, brand, country }} />;
}
