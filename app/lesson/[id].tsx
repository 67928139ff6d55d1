import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ArticleScreen } from '@/components/reference/article/ArticleScreen';

/** The Article reader above the tabs, so that Back returns to the Tasting sheet. */
export default function LessonRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <ArticleScreen articleId={id} onOpenLesson={(nextId) => router.replace(`/lesson/${nextId}`)} />
  );
}
