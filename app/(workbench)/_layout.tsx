export { TabStack as default } from '@/components/shell/TabStack';
export { FailureScreen as ErrorBoundary } from '@/components/shell/Trouble';

export const unstable_settings = { anchor: 'index' };
