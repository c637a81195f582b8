import { router } from 'expo-router';

/** Ids travel in the query, so that a static server needs one page for all worksheets. */
export function showWorksheet(id: string): void {
  router.navigate({ pathname: '/worksheets/detail', params: { id } }, { withAnchor: true });
}

export function showComparison(a: string, b: string): void {
  router.navigate({ pathname: '/worksheets/compare', params: { a, b } });
}

export function showList(): void {
  router.dismissTo('/worksheets');
}
