import { later } from '@/components/shell/later';

export default later('RefluxScreen');
export { FailureScreen as ErrorBoundary } from '@/components/shell/Trouble';
