export { RefluxScreen as default } from '@/components/reflux/RefluxScreen';
