import { useBankAccount } from '../../api/wallet';
import Column from '../../components/Column';
import FormCard from '../../components/FormCard';
import IconButton from '../../components/IconButton';
import QueryContent from '../../components/QueryContent';
import Row from '../../components/Row';
import { CardsSkeleton } from '../../components/Skeleton';
import Text from '../../components/Text';
import { useDevice } from '../../device/DeviceContext';
import { showToast } from '../../utils/toast';

function CopyableRow({ label, value }) {
  const { clipboard } = useDevice();

  function copyValue() {
    clipboard.setText(value);
    showToast(`${label} copied`);
  }

  return (
    <Row>
      <Column isFlexible>
        <Text variant="caption" color="textMuted">
          {label}
        </Text>
        <Text variant="heading" selectable>
          {value}
        </Text>
      </Column>
      <IconButton
        icon="content-copy"
        label={`Copy ${label}`}
        color="accentText"
        onPress={copyValue}
      />
    </Row>
  );
}

export default function BankAccountCard() {
  return (
    <QueryContent query={useBankAccount()} skeleton={<CardsSkeleton cardCount={1} />}>
      {account => (
        <FormCard title="Pay into this account" icon="bank-outline" gap="xs">
          <CopyableRow label="Account name" value={account.accountName} />
          <CopyableRow label="Account number" value={account.accountNumber} />
          <CopyableRow label="IFSC" value={account.ifsc} />
          <Text color="textMuted">{account.bankName}</Text>
        </FormCard>
      )}
    </QueryContent>
  );
}
