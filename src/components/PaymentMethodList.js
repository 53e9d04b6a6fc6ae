import PAYMENT_METHODS from '../constants/paymentMethods';
import ChoiceRow from './ChoiceRow';
import ListCard from './ListCard';

export default function PaymentMethodList({ value, onChange }) {
  return (
    <ListCard role="radiogroup" aria-label="Payment method">
      {PAYMENT_METHODS.map(method => (
        <ChoiceRow
          key={method.value}
          label={method.label}
          icon={method.icon}
          title={method.label}
          subtitle={method.description}
          isSelected={method.value === value}
          onPress={() => onChange(method.value)}
        />
      ))}
    </ListCard>
  );
}
