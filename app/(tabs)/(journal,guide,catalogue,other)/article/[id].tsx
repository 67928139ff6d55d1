import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ArticleScreen } from '@/components/reference/article/ArticleScreen';

export default function ArticleRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <ArticleScreen articleId={id} onOpenLesson={(nextId) => router.replace(`/article/${nextId}`)} />
  );
}
