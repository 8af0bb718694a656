export { PaywallScreen as default } from '@/components/trends/PaywallScreen';
