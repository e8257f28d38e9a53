export { createLocalBilling as chooseBilling } from '@/services/memory/localBilling';
