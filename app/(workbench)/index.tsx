export { WorkbenchScreen as default } from '@/components/workbench/WorkbenchScreen';
