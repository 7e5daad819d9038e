export { BudgetScreen as default } from '@/components/screens/BudgetScreen';
