import type { ReactElement } from 'react';

import { CigarSearchList } from '@/components/catalogue/CigarSearchList';
import { NoResults } from '@/components/ui/NoResults';
import { Screen } from '@/components/ui/screen/Screen';
import { useOpenCigar } from '@/hooks/useOpenCigar';
import type { CatalogueCigar } from '@/services/api/schema.gen';

interface CigarSearchScreenProps {
  title: string;
  cigars: readonly CatalogueCigar[];
}

export function CigarSearchScreen({ title, cigars }: CigarSearchScreenProps): ReactElement {
  const openCigar = useOpenCigar();

  return (
    <Screen title={title}>
      <CigarSearchList
        cigars={cigars}
        onSelect={openCigar}
        renderNoResults={(_, clearFilter) => <NoResults onClearFilter={clearFilter} />}
      />
    </Screen>
  );
}
